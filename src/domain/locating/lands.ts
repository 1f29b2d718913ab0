import type { LandKind } from "@/shared/interfaces/area";
import type { Layer } from "./locator";
import { outlinesInReach, type Whereabouts } from "./verdict";

/** A WMA or reserve, where rules differ. */
export interface NearbyLand {
  kind: LandKind;
  id: string;
  /** Underfoot with its edge out of reach. Otherwise the user may be on either side. */
  certain: boolean;
}

/** The lands of one layer that are underfoot or within reach, by the banner's own rule. */
export const landsAround = (
  kind: LandKind,
  layer: Layer,
  where: Whereabouts,
  previous: NearbyLand[],
): NearbyLand[] => {
  const held = previous
    .filter((land) => land.kind === kind && !land.certain)
    .map(({ id }) => id);
  const near = outlinesInReach(layer, where, held).map(({ id }) => id);
  const ids = new Set([...layer.locator.containing(where.point), ...near]);
  return [...ids].map((id) => ({ kind, id, certain: !near.includes(id) }));
};
