import { toSixDecimals } from "@/domain/geo/thin";
import type { Fix } from "@/domain/locating/fix";
import type { Leg, Track } from "@/shared/interfaces/track";
import { extendLeg, spanM } from "./odometer";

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
  cursor: { segment: 0, after: now, leg: [] },
});

/** With the stretch since the last counted point. */
export const distanceSoFar = ({ distanceM, cursor: { leg } }: Track): number =>
  distanceM + (leg.length > 0 ? spanM(leg[0], leg[leg.length - 1]) : 0);

/** The next point will not be joined to the last. */
export const endSegment = (track: Track): Track =>
  track.cursor.leg.length > 0
    ? {
        ...track,
        distanceM: distanceSoFar(track),
        cursor: {
          ...track.cursor,
          segment: track.cursor.segment + 1,
          leg: [],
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
  const { segment, leg: legBefore } = track.cursor;
  const point = toSixDecimals(fix.point);
  const mark: Leg[number] = [...point, fix.accuracyM];
  const last = legBefore[legBefore.length - 1];
  if (last && sinceMs < EVERY_MS && spanM(last, mark) < EVERY_M) return before;

  const { leg, countedM } = extendLeg(legBefore, mark);
  return {
    ...track,
    distanceM: track.distanceM + countedM,
    pointCount: track.pointCount + 1,
    tail: [
      ...track.tail,
      [segment, ...point, fix.at, tenths(fix.altitudeM), tenths(fix.speedMps)],
    ],
    cursor: { segment, after: fix.at, leg },
  };
};

/** Takes fixes in any order, with repeats. Gives the same track if none of them counts. */
export const withFixes = (track: Track, fixes: Fix[]): Track =>
  track.state === "recording"
    ? [...fixes].sort((a, b) => a.at - b.at).reduce(withFix, track)
    : track;
