import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/row";
import { frameArea } from "@/domain/geo/view";
import type { Navigation } from "@/routers/routes";
import { findGha } from "@/shared/instances/layers.instance";
import { moveCamera } from "@/shared/stores/map.store";

interface GhaRowProps {
  number: string;
}

/** Opens a GHA's seasons, and leaves the map on it. */
export const GhaRow = ({ number }: GhaRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const area = findGha(number);
  const open = (): void => {
    if (area) moveCamera(frameArea(area));
    navigation.navigate("Area", { area: number });
  };
  return (
    <Row
      title={t("common.gha", { area: number })}
      detail={area ? undefined : t("pro.retired")}
      onPress={open}
    />
  );
};
