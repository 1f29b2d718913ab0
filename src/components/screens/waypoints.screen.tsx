import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { WaypointList } from "@/components/widgets/waypoints/waypoint-list";
import type { ScreenProps } from "@/routers/routes";

export const WaypointsScreen = ({ navigation }: ScreenProps<"Waypoints">) => {
  const { t } = useTranslation();
  return (
    <WaypointList
      title={t("waypoints.title")}
      footer={
        <Button
          label={t("gpx.title")}
          onPress={() => navigation.navigate("Import")}
        />
      }
      onPick={({ id }) => navigation.navigate("Waypoint", { id })}
    />
  );
};
