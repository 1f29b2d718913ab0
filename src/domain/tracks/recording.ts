import { metresBetween } from "@/domain/geo/point";
import { toSixDecimals } from "@/domain/geo/thin";
import type { Fix } from "@/domain/locating/fix";
import type { Track } from "@/shared/interfaces/track";

export const WORST_ACCURACY_M = 50;
const EVERY_MS = 5000;
const EVERY_M = 10;
const GAP_MS = 60_000;

export const newTrack = (id: string, now: number): Track => ({
  id,
  name: null,
  state: "recording",
  startedAt: now,
  endedAt: null,
  distanceM: 0,
  pointCount: 0,
  batchCount: 0,
  tail: [],
  cursor: { segment: 0, after: now, leg: null },
});

/** With the stretch since the last counted point. */
export const distanceSoFar = ({ distanceM, cursor: { leg } }: Track): number =>
  distanceM + (leg ? metresBetween(leg.anchor, leg.last) : 0);

/** The next point will not be joined to the last. */
export const endSegment = (track: Track): Track =>
  track.cursor.leg
    ? {
        ...track,
        distanceM: distanceSoFar(track),
        cursor: {
          ...track.cursor,
          segment: track.cursor.segment + 1,
          leg: null,
        },
      }
    : track;

export const withState = (
  track: Track,
  state: Track["state"],
  now: number,
): Track => {
  const ended = endSegment(track);
  return {
    ...ended,
    state,
    endedAt: state === "stopped" ? now : null,
    cursor: { ...ended.cursor, after: now },
  };
};

const tenths = (value: number | null): number | null =>
  value && Math.round(value * 10) / 10;

const withFix = (before: Track, fix: Fix): Track => {
  const sinceMs = fix.at - before.cursor.after;
  if (sinceMs <= 0 || fix.accuracyM > WORST_ACCURACY_M) return before;
  const track = sinceMs > GAP_MS ? endSegment(before) : before;
  const { segment, leg } = track.cursor;
  const point = toSixDecimals(fix.point);
  if (leg && sinceMs < EVERY_MS && metresBetween(leg.last, point) < EVERY_M)
    return before;

  // Distance counts only once the move is more than both fixes could have drifted.
  const movedM = leg ? metresBetween(leg.anchor, point) : 0;
  const drifting =
    leg && movedM < EVERY_M + 1.5 * (leg.anchorAccuracyM + fix.accuracyM);
  return {
    ...track,
    distanceM: track.distanceM + (drifting ? 0 : movedM),
    pointCount: track.pointCount + 1,
    tail: [
      ...track.tail,
      [segment, ...point, fix.at, tenths(fix.altitudeM), tenths(fix.speedMps)],
    ],
    cursor: {
      segment,
      after: fix.at,
      leg: drifting
        ? { ...leg, last: point }
        : { last: point, anchor: point, anchorAccuracyM: fix.accuracyM },
    },
  };
};

/** Takes fixes in any order, with repeats. Gives the same track if none of them counts. */
export const withFixes = (track: Track, fixes: Fix[]): Track =>
  track.state === "recording"
    ? [...fixes].sort((a, b) => a.at - b.at).reduce(withFix, track)
    : track;
