import type { NetworkState } from "expo-network";

/** Offline only when the device says so outright: at first it says nothing. */
export const isOnline = ({
  isConnected,
  isInternetReachable,
}: NetworkState): boolean =>
  isConnected !== false && isInternetReachable !== false;
