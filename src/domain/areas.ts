import type { AreaCollection } from "@/shared/interfaces/area";
import type { LonLat } from "./geo/point";

export const idsOf = ({ features }: AreaCollection): string[] =>
  features.map(({ properties }) => properties.id);

export const ringsOf = ({ features }: AreaCollection): LonLat[][] =>
  features.flatMap(({ geometry }) => geometry.coordinates.flat() as LonLat[][]);

export const vertexCount = (areas: AreaCollection): number =>
  ringsOf(areas).reduce((sum, ring) => sum + ring.length, 0);
