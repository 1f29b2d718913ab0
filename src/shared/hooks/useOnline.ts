import { useNetworkState } from "expo-network";
import { isOnline } from "@/shared/services/network";

export const useOnline = (): boolean => isOnline(useNetworkState());
