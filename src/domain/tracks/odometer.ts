import {
  type LonLat,
  METRES_PER_DEGREE,
  metresBetween,
  RADIANS_PER_DEGREE,
} from "@/domain/geo/point";
import { thin } from "@/domain/geo/thin";
import type { Leg } from "@/shared/interfaces/track";

const LONGEST_LEG = 30;

type Mark = Leg[number];

const placeOf = ([lon, lat]: Mark): LonLat => [lon, lat];

export const spanM = (from: Mark, to: Mark): number =>
  metresBetween(placeOf(from), placeOf(to));

/** Farther apart than both fixes could have drifted. */
const isRealMove = (from: Mark, to: Mark): boolean =>
  spanM(from, to) > 10 + 1.5 * (from[2] + to[2]);

/** Where the leg bends by more than its fixes' error. */
const turnsIn = (leg: Leg): number[] => {
  const width = Math.cos(leg[0][1] * RADIANS_PER_DEGREE);
  const flat = leg.map(([lon, lat]): LonLat => [lon * width, lat]);
  const errorM = 2 + 2 * Math.max(...leg.map((mark) => mark[2]));
  return thin(flat, errorM / METRES_PER_DEGREE)
    .slice(1, -1)
    .map(([x, y]) =>
      flat.findIndex((point) => point[0] === x && point[1] === y),
    );
};

/**
 * Distance is counted from turn to turn. Summing every fix would count GPS
 * jitter as travel, and counting in fixed steps would cut corners.
 */
export const extendLeg = (
  before: Leg,
  mark: Mark,
): { leg: Leg; countedM: number } => {
  const leg = [...before, mark];
  const [start] = leg;
  const turn = turnsIn(leg).find((index) => isRealMove(start, leg[index]));
  if (turn) return { leg: leg.slice(turn), countedM: spanM(start, leg[turn]) };
  if (leg.length <= LONGEST_LEG) return { leg, countedM: 0 };
  return isRealMove(start, mark)
    ? { leg: [mark], countedM: spanM(start, mark) }
    : { leg: [start, mark], countedM: 0 };
};
