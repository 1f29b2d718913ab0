import { HAS_STAND_INS } from "@/constants";
import type { GetWeather } from "@/shared/interfaces/weather";

/** Fixed readings, which the screen labels as samples. */
const sampleWeather: GetWeather = async () => ({
  tempC: -4,
  windSpeedKmh: 18,
  windDirDeg: 315,
  conditions: "cloudy",
  observedAt: new Date().toISOString(),
});

const noWeather: GetWeather = () =>
  Promise.reject(new Error("No weather provider has been chosen"));

export const getWeather: GetWeather = HAS_STAND_INS ? sampleWeather : noWeather;
