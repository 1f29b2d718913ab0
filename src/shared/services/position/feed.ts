import { AppState } from "react-native";
import { type Access, allowsWatching } from "@/domain/locating/banner";
import type { DeviceFix } from "@/domain/locating/fix";
import type { PositionSource } from "./source";

/** Android reports no watch errors, so silence is all that there is to go on. */
const SILENCE_MS = 10_000;
const RETRY_MS = 2000;

interface FeedListener {
  onAccess(access: Access): void;
  onFix(fix: DeviceFix): void;
  onInterruption(): void;
}

export interface Feed {
  restart(): Promise<void>;
  stop(): void;
}

/** Keeps a watch alive while the app is in front, and none while it is not. */
export const startFeed = (
  source: PositionSource,
  listener: FeedListener,
): Feed => {
  let attempt = 0;
  let running = true;
  let asked = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatch: (() => void) | undefined;

  const restartIn = (delayMs: number): void => {
    clearTimeout(timer);
    if (running) timer = setTimeout(restart, delayMs);
  };

  const onFix = (fix: DeviceFix): void => {
    if (!running) return;
    restartIn(SILENCE_MS);
    listener.onFix(fix);
  };

  const restart = async (): Promise<void> => {
    if (!running) return;
    const mine = ++attempt;
    const mayAsk = !asked;
    asked = true;
    restartIn(SILENCE_MS);
    try {
      const access = await source.readAccess(mayAsk);
      if (mine !== attempt) return;
      listener.onAccess(access);
      // The new watch starts before the old one stops, so that a cold GPS keeps its progress.
      const stopNext = allowsWatching(access)
        ? await source.watch(onFix, () => restartIn(RETRY_MS))
        : undefined;
      if (mine !== attempt) return stopNext?.();
      stopWatch?.();
      stopWatch = stopNext;
      if (!stopNext) restartIn(RETRY_MS);
    } catch {
      if (mine === attempt) restartIn(RETRY_MS);
    }
  };

  const halt = (): void => {
    running = false;
    attempt++;
    clearTimeout(timer);
    stopWatch?.();
    stopWatch = undefined;
  };

  const onAppState = (state: string): void => {
    if (state === "background") {
      halt();
      listener.onInterruption();
    } else if (state === "active") {
      running = true;
      void restart();
    }
  };

  const appState = AppState.addEventListener("change", onAppState);
  onAppState(AppState.currentState === "background" ? "background" : "active");

  return {
    restart,
    stop() {
      appState.remove();
      halt();
    },
  };
};
