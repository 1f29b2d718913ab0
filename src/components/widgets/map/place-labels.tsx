import { useEffect, useState } from "react";
import { MapLabels } from "@/components/ui/map/map-parts";
import type { MapLabelsProps } from "@/components/ui/map/map.types";
import { clearPart } from "@/domain/geo/view";
import { placeLabels } from "@/domain/locating/labels";
import { areasOf, layerOf } from "@/shared/instances/layers.instance";
import { useMapState } from "@/shared/stores/map.store";

const SETTLE_MS = 150;

/** Numbers every GHA in view, once the camera has come to rest, and names what a search found. */
export const PlaceLabels = () => {
  const [labels, setLabels] = useState<MapLabelsProps["labels"]>([]);

  useEffect(() => {
    const place = (): void =>
      setLabels(
        placeLabels(
          areasOf("gha"),
          layerOf("gha").locator,
          clearPart(useMapState.getState().view),
        ),
      );
    let timer = setTimeout(place, SETTLE_MS);
    const unsubscribe = useMapState.subscribe(({ view }, previous) => {
      if (view === previous.view) return;
      clearTimeout(timer);
      timer = setTimeout(place, SETTLE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);

  const found = useMapState((state) => state.found);
  return <MapLabels labels={found ? [found, ...labels] : labels} />;
};
