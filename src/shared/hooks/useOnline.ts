import { useNetworkState } from "expo-network";

/** Offline only when the device says so outright: at first it says nothing. */
export const useOnline = (): boolean => {
  const { isConnected, isInternetReachable } = useNetworkState();
  return isConnected !== false && isInternetReachable !== false;
};
