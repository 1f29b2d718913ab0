import type { Position } from "geojson";
import { RADIANS_PER_DEGREE } from "@/domain/geo/point";

/**
 * Consecutive edges of a ring and the box around them, halved again and again.
 * A query opens only the boxes near its point, so its cost follows the
 * logarithm of the ring's size.
 */
export interface Run {
  ring: Position[];
  from: number;
  to: number;
  west: number;
  south: number;
  east: number;
  north: number;
  head: Run | null;
  tail: Run | null;
}

const LEAF_EDGES = 12;

export const buildRun = (ring: Position[], from: number, to: number): Run => {
  let head: Run | null = null;
  let tail: Run | null = null;
  let west, south, east, north;
  if (to - from > LEAF_EDGES) {
    const middle = (from + to) >> 1;
    head = buildRun(ring, from, middle);
    tail = buildRun(ring, middle, to);
    west = Math.min(head.west, tail.west);
    south = Math.min(head.south, tail.south);
    east = Math.max(head.east, tail.east);
    north = Math.max(head.north, tail.north);
  } else {
    west = east = ring[from][0];
    south = north = ring[from][1];
    for (let i = from + 1; i <= to; i++) {
      const x = ring[i][0];
      const y = ring[i][1];
      if (x < west) west = x;
      else if (x > east) east = x;
      if (y < south) south = y;
      else if (y > north) north = y;
    }
  }
  return { ring, from, to, west, south, east, north, head, tail };
};

const trace = (run: Run, x: number, y: number, path: Position[]): void => {
  if (x < run.west || x > run.east || y < run.south || y > run.north) {
    path.push(run.ring[run.to]);
  } else if (run.head && run.tail) {
    trace(run.head, x, y, path);
    trace(run.tail, x, y, path);
  } else {
    for (let i = run.from + 1; i <= run.to; i++) path.push(run.ring[i]);
  }
};

/**
 * A short ring that holds (x, y) exactly when the whole one does. A run whose
 * box misses the point is replaced by its chord: both lie in that box, so the
 * swap cannot carry the outline across the point.
 */
export const abridge = (run: Run, x: number, y: number): Position[] => {
  const path = [run.ring[0]];
  trace(run, x, y, path);
  return path;
};

/** A search for the outline point closest to (x, y), in degrees of latitude. */
export interface Probe {
  x: number;
  y: number;
  /** A degree of longitude here, and what it loses by each degree northward. */
  width: number;
  taper: number;
  bestSquared: number;
  bestX: number;
  bestY: number;
}

export const createProbe = (x: number, y: number): Probe => ({
  x,
  y,
  width: Math.cos(y * RADIANS_PER_DEGREE),
  // Halved, as east-west spans are measured at the midpoint's latitude.
  taper: (Math.sin(y * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE) / 2,
  bestSquared: Infinity,
  bestX: x,
  bestY: y,
});

const squaredGap = (run: Run, { x, y, width, taper }: Probe): number => {
  const dy = y < run.south ? run.south - y : y > run.north ? y - run.north : 0;
  const dx =
    (x < run.west ? run.west - x : x > run.east ? x - run.east : 0) *
    (width - taper * (run.north - y));
  return dx * dx + dy * dy;
};

/** Edges are straight in degrees, as containment takes them. */
const scanEdges = ({ ring, from, to }: Run, probe: Probe): void => {
  const { x, y, width, taper } = probe;
  const squash = width * width;
  let ax = ring[from][0] - x;
  let ay = ring[from][1] - y;
  for (let i = from + 1; i <= to; i++) {
    const ex = ring[i][0] - x - ax;
    const ey = ring[i][1] - y - ay;
    const along = -(ax * ex * squash + ay * ey) / (ex * ex * squash + ey * ey);
    // An edge of no length gives NaN, which falls to 0.
    const t = along > 1 ? 1 : along > 0 ? along : 0;
    const dy = ay + t * ey;
    const dx = (ax + t * ex) * (width - taper * dy);
    const squared = dx * dx + dy * dy;
    if (squared < probe.bestSquared) {
      probe.bestSquared = squared;
      probe.bestX = x + ax + t * ex;
      probe.bestY = y + dy;
    }
    ax += ex;
    ay += ey;
  }
};

/** Moves the probe's best point onto this run, if the run comes closer. */
export const approach = (run: Run, probe: Probe): void => {
  const { head, tail } = run;
  if (!head || !tail) return scanEdges(run, probe);
  const headGap = squaredGap(head, probe);
  const tailGap = squaredGap(tail, probe);
  if (headGap < tailGap) {
    if (headGap < probe.bestSquared) approach(head, probe);
    if (tailGap < probe.bestSquared) approach(tail, probe);
  } else {
    if (tailGap < probe.bestSquared) approach(tail, probe);
    if (headGap < probe.bestSquared) approach(head, probe);
  }
};
