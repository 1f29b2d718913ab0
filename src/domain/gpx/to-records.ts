import { newTrack } from "@/domain/tracks/recording";
import type { Track } from "@/shared/interfaces/track";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import type { Gpx } from "./read-gpx";

/** Names a waypoint that the file left unnamed, by its place in the file. */
export type DefaultName = (number: number) => string;

export const waypointNames = (
  { waypoints }: Gpx,
  defaultName: DefaultName,
): string[] =>
  waypoints.map(({ name }, index) => name || defaultName(index + 1));

/**
 * The records of one import. Their ids are UUIDs that differ only in the last
 * group, so that `stem` picks them all out.
 */
export const toRecords = (
  gpx: Gpx,
  uuid: string,
  now: string,
  defaultName: DefaultName,
): { stem: string; waypoints: Waypoint[]; tracks: Track[] } => {
  const stem = uuid.slice(0, 24);
  let count = 0;
  const nextId = (): string => stem + (count++).toString(16).padStart(12, "0");
  const names = waypointNames(gpx, defaultName);
  return {
    stem,
    waypoints: gpx.waypoints.map(
      ({ description, point: [lon, lat] }, index) => ({
        id: nextId(),
        name: names[index],
        description: description || undefined,
        category: "other",
        lat,
        lon,
        createdAt: now,
        updatedAt: now,
        source: "gpx",
      }),
    ),
    tracks: gpx.tracks.map(({ name, points, distanceM }) => ({
      ...newTrack(nextId(), 0),
      name: name || null,
      state: "stopped",
      startedAt: points[0]?.[3] ?? null,
      endedAt: points[points.length - 1]?.[3] ?? null,
      distanceM,
      pointCount: points.length,
      tail: points,
    })),
  };
};
