import { z } from "zod";

/** Keeps a drawing within one storage row. */
export const MOST_DRAWING_POINTS = 5000;

export const strokeSchema = z.object({
  points: z.array(z.tuple([z.number(), z.number()])).min(2),
  color: z.string(),
});

export const drawingSchema = z.object({
  id: z.string(),
  strokes: z.array(strokeSchema),
});

export type Stroke = z.infer<typeof strokeSchema>;
export type Drawing = z.infer<typeof drawingSchema>;
