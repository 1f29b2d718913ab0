import { getNetworkStateAsync } from "expo-network";
import type { LonLat } from "@/domain/geo/point";
import type { Weather } from "@/shared/interfaces/weather";
import { isOnline } from "../network";
import { getWeather } from "./providers";

const TIMEOUT_MS = 10_000;

export type WeatherOutcome = Weather | "offline" | "unavailable";

/** Never rejects, and never takes over ten seconds. */
export const askWeather = async ([
  lon,
  lat,
]: LonLat): Promise<WeatherOutcome> => {
  const control = new AbortController();
  const timer = setTimeout(() => control.abort(), TIMEOUT_MS);
  const ask = async (): Promise<WeatherOutcome> =>
    isOnline(await getNetworkStateAsync())
      ? getWeather(lat, lon, control.signal)
      : "offline";
  try {
    return await Promise.race([
      ask(),
      new Promise<never>((_, reject) =>
        control.signal.addEventListener("abort", reject),
      ),
    ]);
  } catch {
    return "unavailable";
  } finally {
    clearTimeout(timer);
  }
};
