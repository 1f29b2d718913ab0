import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { placeInView } from "@/domain/geo/view";
import { seedAt, type WaypointSeed } from "@/domain/waypoints/form";
import { useMapState } from "@/shared/stores/map.store";
import { requireLivePosition } from "../banner/require-live-position";

interface AddWaypointSheetProps {
  onDraft: (seed: WaypointSeed) => void;
  onClose: () => void;
}

export const AddWaypointSheet = ({
  onDraft,
  onClose,
}: AddWaypointSheetProps) => {
  const { t } = useTranslation();
  const atPosition = (): void => {
    const fix = requireLivePosition()?.fix;
    if (fix) onDraft(seedAt(fix.point, fix.accuracyM));
  };
  const atCentre = (): void =>
    onDraft(seedAt(placeInView(useMapState.getState().view, 0.5, 0.5)));
  return (
    <Sheet title={t("waypoints.add")} onClose={onClose}>
      <Row
        title={t("waypoints.atPosition")}
        icon="locate"
        onPress={atPosition}
      />
      <Row
        title={t("waypoints.atCentre")}
        icon="crosshair"
        onPress={atCentre}
      />
      <Row
        title={t("waypoints.byCoordinates")}
        icon="pencil"
        onPress={() => onDraft({})}
      />
    </Sheet>
  );
};
