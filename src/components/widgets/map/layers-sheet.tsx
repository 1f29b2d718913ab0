import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/sheet";
import { Toggle } from "@/components/ui/toggle";
import { LAND_KINDS } from "@/shared/interfaces/area";
import { showLayer, useSettings } from "@/shared/stores/settings.store";
import { OfflineMapCard } from "../offline-map-card";
import { toastSaveFailure } from "../save-failure";

interface LayersSheetProps {
  onClose: () => void;
}

export const LayersSheet = ({ onClose }: LayersSheetProps) => {
  const { t } = useTranslation();
  const layers = useSettings((settings) => settings.layers);
  return (
    <Sheet title={t("map.layers")} onClose={onClose}>
      {LAND_KINDS.map((kind) => (
        <Toggle
          key={kind}
          label={t(`lands.layer.${kind}`)}
          detail={t(`lands.legend.${kind}`)}
          value={layers[kind]}
          onChange={(shown) => showLayer(kind, shown).catch(toastSaveFailure)}
        />
      ))}
      <OfflineMapCard />
    </Sheet>
  );
};
