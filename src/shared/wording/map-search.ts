import type { LonLat } from "@/domain/geo/point";
import { readAreaNumber } from "@/domain/locating/area-number";
import { fold, rankByName } from "@/domain/search";
import { pointOf } from "@/domain/waypoints/find";
import type {
  Area,
  AreaCollection,
  LayerKind,
  Town,
} from "@/shared/interfaces/area";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { areaName } from "./lands";
import type { Voice } from "./voice";

export interface SearchEntry {
  kind: LayerKind | "town" | "waypoint";
  id: string;
  name: string;
  folded: string;
  point: LonLat;
  area?: Area;
}

/** Everything on the map, under the names that this user sees. */
export const buildSearchIndex = (
  voice: Voice,
  layers: [LayerKind, AreaCollection][],
  towns: Town[],
  waypoints: Waypoint[],
): SearchEntry[] =>
  [
    ...waypoints.map((waypoint) => ({
      kind: "waypoint" as const,
      id: waypoint.id,
      name: waypoint.name,
      point: pointOf(waypoint),
    })),
    ...towns.map(({ id, point }) => ({
      kind: "town" as const,
      id,
      name: id,
      point,
    })),
    ...layers.flatMap(([kind, { features }]) =>
      features.map((area) => {
        const { id, label } = area.properties;
        return {
          kind,
          id,
          name: areaName(voice, { kind, id }),
          point: label,
          area,
        };
      }),
    ),
  ].map((entry) => ({
    ...entry,
    folded: fold(
      entry.kind === "wma" ? `${entry.name} ${entry.id} wma` : entry.name,
    ),
  }));

/** A GHA number, however it is typed, comes first. */
export const searchMap = (
  index: SearchEntry[],
  query: string,
): SearchEntry[] => {
  const number = readAreaNumber(query);
  const exact = index.filter(({ kind, id }) => id === number && kind === "gha");
  return [...new Set([...exact, ...rankByName(index, query)])];
};
