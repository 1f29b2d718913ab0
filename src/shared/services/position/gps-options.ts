import { Accuracy, type LocationOptions } from "expo-location";

/** Android needs both the time and the distance; any distance would silence a still phone. */
export const GPS_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining that dialog would reject the watch, though GPS works.
  mayShowUserSettingsDialog: false,
};
