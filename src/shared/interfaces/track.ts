import { z } from "zod";

export type TrackPoint = [
  segment: number,
  lon: number,
  lat: number,
  at: number | null,
  altitudeM: number | null,
  speedMps: number | null,
];

const known = z.number();
const unknown = known.nullable();

export const trackPointsSchema: z.ZodType<TrackPoint[]> = z.array(
  z.tuple([known, known, known, unknown, unknown, unknown]),
);

/** The points since distance was last counted. */
export type Leg = [lon: number, lat: number, accuracyM: number][];

const legSchema: z.ZodType<Leg> = z.array(z.tuple([known, known, known]));

export const trackSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  state: z.enum(["recording", "paused", "stopped"]),
  /** Milliseconds since 1970. An imported track may have no times. */
  startedAt: unknown,
  endedAt: unknown,
  distanceM: known,
  pointCount: known,
  /** Full batches of points, which are stored apart. */
  batchCount: known,
  /** The points since the last batch. */
  tail: trackPointsSchema,
  /** Where a recording stands. */
  cursor: z.object({
    segment: known,
    /** Fixes up to this moment are already in, or are not wanted. */
    after: known,
    /** Empty between segments. */
    leg: legSchema,
  }),
});

export type Track = z.infer<typeof trackSchema>;
