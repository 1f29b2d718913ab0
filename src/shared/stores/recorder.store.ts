import { newId } from "@/shared/services/ids";
import { create } from "zustand";
import { liveReading } from "@/domain/locating/banner";
import { type DeviceFix, type Fix, readFix } from "@/domain/locating/fix";
import {
  endSegment,
  newTrack,
  withFixes,
  withState,
} from "@/domain/tracks/recording";
import { i18n } from "@/shared/instances/i18n.instance";
import type { Track } from "@/shared/interfaces/track";
import {
  isTrackTaskRunning,
  startTrackTask,
  stopTrackTask,
} from "@/shared/services/position/track-task";
import { writeTrack } from "@/shared/services/storage/track-shelves";
import { usePosition } from "./position.store";
import { changeTracks, rememberTracks, useTracks } from "./tracks.store";

interface RecorderState {
  /** Fixes come from the banner's watch, not the background task. Never from both. */
  foregroundOnly: boolean;
  /** The app was closed while recording, so the track was paused. */
  recovered: boolean;
  /** Why the newest points are not on disk. They are kept, and go with the next write. */
  failure: unknown;
}

export const useRecorder = create<RecorderState>(() => ({
  foregroundOnly: false,
  recovered: false,
  failure: null,
}));

const store = async (track: Track): Promise<void> => {
  rememberTracks([await writeTrack(track)]);
  useRecorder.setState({ failure: null });
};

const advance = (step: (track: Track) => Track): Promise<void> =>
  changeTracks(async ({ active }) => {
    const next = active && step(active);
    if (!next || next === active) return;
    await store(next).catch((failure: unknown) => {
      useTracks.setState({ active: next });
      useRecorder.setState({ failure });
    });
  });

const addFixes = (fixes: Fix[]): Promise<void> =>
  advance((track) => withFixes(track, fixes));

const isRecording = (): boolean =>
  useTracks.getState().active?.state === "recording";

/** The background task's work. It may run in a new process, with no screen. */
export const recordInBackground = async (
  reports: DeviceFix[],
): Promise<void> => {
  if (useRecorder.getState().foregroundOnly) return;
  await addFixes(
    reports.flatMap((report) => readFix(report, Date.now()) ?? []),
  );
  if (!isRecording()) await stopTrackTask();
};

/** Starts a track, or resumes the paused one. */
export const startRecording = (): Promise<void> =>
  changeTracks(async ({ active }) => {
    const notice = {
      title: i18n.t("tracks.notificationTitle"),
      body: i18n.t("tracks.notificationBody"),
    };
    const inBackground =
      !usePosition.getState().simulation && (await startTrackTask(notice));
    useRecorder.setState({ foregroundOnly: !inBackground, recovered: false });
    try {
      await store(
        active
          ? withState(active, "recording", Date.now())
          : newTrack(newId(), Date.now()),
      );
    } catch (error) {
      await stopTrackTask();
      throw error;
    }
  });

export const haltRecording = (state: "paused" | "stopped"): Promise<void> =>
  changeTracks(async ({ active }) => {
    if (active) await store(withState(active, state, Date.now()));
    useRecorder.setState({ recovered: false });
    await stopTrackTask();
  });

/** At launch, makes the stored track and the system's task agree. */
export const reconcileRecorder = (): Promise<void> =>
  changeTracks(async ({ active }) => {
    if (active?.state !== "recording") return stopTrackTask();
    if (await isTrackTaskRunning()) return;
    useTracks.setState({ active: withState(active, "paused", Date.now()) });
    useRecorder.setState({ recovered: true });
  });

/** Feeds a foreground-only recording until the returned function is called. */
export const followRecording = (): (() => void) =>
  usePosition.subscribe(({ reading }, previous) => {
    if (!useRecorder.getState().foregroundOnly || !isRecording()) return;
    const [fix, before] = [
      liveReading(reading)?.fix,
      liveReading(previous.reading)?.fix,
    ];
    if (fix !== before) void (fix ? addFixes([fix]) : advance(endSegment));
  });
