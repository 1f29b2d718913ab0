import { create } from "zustand";
import { HAS_STAND_INS } from "@/constants";
import {
  isPlaced,
  readBanner,
  type Reading,
  type Sensing,
  startSensing,
  withAccess,
  withFix,
  withInterruption,
} from "@/domain/locating/banner";
import type { Fix } from "@/domain/locating/fix";
import { layerOf } from "@/shared/instances/layers.instance";
import { type Feed, startFeed } from "@/shared/services/position/feed";
import { gps } from "@/shared/services/position/gps";
import {
  simulatedSource,
  type Simulation,
} from "@/shared/services/position/simulated";

interface PositionState {
  reading: Reading;
  simulation: Simulation | null;
}

export const usePosition = create<PositionState>(() => ({
  reading: { state: "searching", slow: false },
  simulation: null,
}));

export const selectFix = ({ reading }: PositionState): Fix | null =>
  isPlaced(reading) ? reading.fix : null;

let sensing = startSensing(Date.now());
let feed: Feed | undefined;

const sense = (change: (current: Sensing, now: number) => Sensing): void => {
  const now = Date.now();
  sensing = change(sensing, now);
  usePosition.setState(({ reading }) => ({
    reading: readBanner(layerOf("gha"), sensing, now, reading),
  }));
};

const connect = (): void => {
  const { simulation } = usePosition.getState();
  feed?.stop();
  feed = startFeed(simulation ? simulatedSource(simulation) : gps, {
    onAccess: (access) =>
      sense((current, now) => withAccess(current, access, now)),
    onFix: (fix) => sense((current, now) => withFix(current, fix, now)),
    onInterruption: () => sense(withInterruption),
  });
};

/** Follows the position until the returned function is called. */
export const followPosition = (): (() => void) => {
  connect();
  // Age and reach grow between fixes.
  const clock = setInterval(() => sense((current) => current), 1000);
  return () => {
    clearInterval(clock);
    feed?.stop();
  };
};

/** Null goes back to the device's GPS. Nothing of the other source is kept. */
export const simulatePosition = (simulation: Simulation | null): void => {
  if (!HAS_STAND_INS) return;
  const onlyMoved = simulation && usePosition.getState().simulation;
  if (!onlyMoved) {
    sensing = startSensing(Date.now());
    usePosition.setState({ reading: { state: "searching", slow: false } });
  }
  usePosition.setState({ simulation });
  connect();
};

/** Asks again or opens Settings. False if the user must go there unaided. */
export const seekLocationAccess = async (): Promise<boolean> => {
  const helped = await gps.seekAccess(sensing.access).catch(() => false);
  await feed?.restart();
  return helped;
};
