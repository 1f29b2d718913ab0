import { slices } from "@/domain/pacing";
import { type Stretch, toStretches } from "@/domain/tracks/lines";
import {
  type Track,
  trackPointsSchema,
  trackSchema,
} from "@/shared/interfaces/track";
import { createShelf } from "./shelf";

const BATCH_POINTS = 250;

export const trackShelf = createShelf("track", trackSchema);
export const pointShelf = createShelf("points", trackPointsSchema);

export const batchId = (trackId: string, index: number): string =>
  `${trackId}.${index}`;

export interface StoredTrack {
  track: Track;
  /** Of the batches that this write added. */
  stretches: Stretch[];
}

/**
 * Moves full batches out of a track's tail, then writes the track. A batch
 * counts only once the track does, so a write that is cut short loses nothing.
 */
export const writeTrack = async (
  track: Track,
  onPoints?: (count: number) => void,
): Promise<StoredTrack> => {
  const batches = slices(track.tail, BATCH_POINTS);
  const filling =
    track.state !== "stopped" && track.tail.length % BATCH_POINTS > 0;
  const tail = filling ? batches.pop()! : [];
  const stretches: Stretch[] = [];
  for (const [index, batch] of batches.entries()) {
    await pointShelf.write([
      [batchId(track.id, track.batchCount + index), batch],
    ]);
    stretches.push(...toStretches(batch));
    onPoints?.(batch.length);
  }
  const stored = {
    ...track,
    tail,
    batchCount: track.batchCount + batches.length,
  };
  await trackShelf.write([[track.id, stored]]);
  return { track: stored, stretches };
};
