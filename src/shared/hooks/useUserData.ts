import { useEffect } from "react";
import { AppState } from "react-native";
import { loadAreaLists } from "@/shared/stores/area-lists.store";
import { verifyPro } from "@/shared/stores/pro.store";
import {
  followRecording,
  reconcileRecorder,
} from "@/shared/stores/recorder.store";
import { loadTrackLines } from "@/shared/stores/tracks.store";
import { loadWaypoints } from "@/shared/stores/waypoints.store";

/** Loads what the user has stored, behind the first screen. Each store reports its own failure. */
export const useUserData = (): void => {
  useEffect(() => {
    void Promise.allSettled([
      verifyPro(),
      loadAreaLists(),
      loadWaypoints(),
      reconcileRecorder(),
      loadTrackLines(),
    ]);
    const returning = AppState.addEventListener(
      "change",
      (state) => state === "active" && void verifyPro(),
    );
    return () => returning.remove();
  }, []);

  useEffect(() => followRecording(), []);
};
