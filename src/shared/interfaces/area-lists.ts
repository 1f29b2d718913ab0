import { z } from "zod";

/** An `areaId` is a GHA's number, which outlives the yearly data. Newest first. */
export const areaListsSchema = z.object({
  favourites: z.array(z.object({ areaId: z.string(), addedAt: z.string() })),
  recent: z.array(z.object({ areaId: z.string(), viewedAt: z.string() })),
});

export type AreaLists = z.infer<typeof areaListsSchema>;
