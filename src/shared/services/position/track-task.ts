import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import type { DeviceFix } from "@/domain/locating/fix";
import theme from "@/theme.json";
import { GPS_OPTIONS } from "./gps-options";

const TASK = "record-track";

/** Call it as the entry file loads: the system may run the task with no screen at all. */
export const defineTrackTask = (
  onFixes: (fixes: DeviceFix[]) => Promise<void>,
): void =>
  TaskManager.defineTask<{ locations?: DeviceFix[] } | null>(
    TASK,
    async ({ data }) => {
      // An error comes with no data.
      if (data?.locations) await onFixes(data.locations);
    },
  );

export const isTrackTaskRunning = async (): Promise<boolean> =>
  (await TaskManager.isAvailableAsync()) &&
  Location.hasStartedLocationUpdatesAsync(TASK);

/** Asks for "always" permission. False if the background is not to be had. Needs the app in front. */
export const startTrackTask = async (notice: {
  title: string;
  body: string;
}): Promise<boolean> => {
  try {
    if (!(await TaskManager.isAvailableAsync())) return false;
    if (!(await Location.requestBackgroundPermissionsAsync()).granted)
      return false;
    await Location.startLocationUpdatesAsync(TASK, {
      ...GPS_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // True natively, whatever its documentation says.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        notificationColor: theme.colors.dusk,
      },
    });
    return true;
  } catch {
    return false;
  }
};

export const stopTrackTask = async (): Promise<void> => {
  if (await isTrackTaskRunning()) await Location.stopLocationUpdatesAsync(TASK);
};
