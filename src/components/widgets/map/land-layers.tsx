import { memo } from "react";
import { MapLayer, MapSource } from "@/components/ui/map/map-parts";
import { NO_FEATURES } from "@/components/ui/map/map.types";
import { areasOf } from "@/shared/instances/layers.instance";
import type { LandKind } from "@/shared/interfaces/area";
import { useLands } from "@/shared/stores/lands.store";
import { useSettings } from "@/shared/stores/settings.store";
import { SPECS } from "./layer-specs";

interface LandLayersProps {
  kind: LandKind;
}

export const LandLayers = memo(function LandLayers({ kind }: LandLayersProps) {
  const wanted = useSettings((settings) => settings.layers[kind]);
  const shown = useLands(({ ready }) => ready && wanted);
  return (
    <MapSource id={kind} data={shown ? areasOf(kind) : NO_FEATURES}>
      <MapLayer spec={SPECS[`${kind}Fill`]} />
      <MapLayer spec={SPECS[`${kind}Line`]} />
    </MapSource>
  );
});
