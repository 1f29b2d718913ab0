import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { AppState } from "react-native";
import { App } from "@/App";
import { simulatePosition } from "@/shared/stores/position.store";

export const IN_14 = [-100.388192, 52.575296];
export const IN_15 = [-99.321837, 52.16];
export const NEAR_15_20 = [-99.321837, 52.1457];

export const GRANTED = { status: "granted", granted: true, canAskAgain: true };

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export const press = async (...labels) => {
  for (const name of labels) {
    fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
    await pass(500);
  }
};

/** Starts the whole app on a pretend phone, and returns that phone. */
export const launch = async (settings = {}) => {
  jest.useFakeTimers({ now: Date.parse("2026-11-20T18:00:00Z") });
  // Forgets the last test's position.
  Location.hasServicesEnabledAsync.mockRejectedValue(
    new Error("between tests"),
  );
  simulatePosition(null);
  jest.clearAllMocks();
  const appListeners = new Set();
  const phone = {
    services: true,
    permission: GRANTED,
    answer: GRANTED,
    watches: new Set(),
    ...settings,

    async report([longitude, latitude], coords = {}) {
      await pass(1000);
      const fix = {
        timestamp: Date.now(),
        coords: { longitude, latitude, accuracy: 5, ...coords },
      };
      await act(async () => phone.watches.forEach(({ onFix }) => onFix(fix)));
    },

    async become(state) {
      await act(async () =>
        appListeners.forEach((listener) => listener(state)),
      );
      await pass();
    },
  };

  AppState.addEventListener.mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
  Location.hasServicesEnabledAsync.mockImplementation(
    async () => phone.services,
  );
  Location.getForegroundPermissionsAsync.mockImplementation(
    async () => phone.permission,
  );
  Location.requestForegroundPermissionsAsync.mockImplementation(
    async () => (phone.permission = phone.answer),
  );
  Location.watchPositionAsync.mockImplementation(async (_, onFix, onError) => {
    const watch = { onFix, onError };
    phone.watches.add(watch);
    return { remove: () => phone.watches.delete(watch) };
  });

  render(<App />);
  await pass(100);
  await pass(100);
  const map = screen.queryByTestId("map");
  if (map)
    fireEvent(map, "layout", {
      nativeEvent: { layout: { width: 390, height: 844 } },
    });
  await pass(500);
  return phone;
};

export const headline = () =>
  screen.getByTestId("banner-headline").props.children;
