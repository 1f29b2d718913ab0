import { useEffect, useState } from "react";
import type { LonLat } from "@/domain/geo/point";
import {
  askWeather,
  type WeatherOutcome,
} from "@/shared/services/weather/weather";
import { useOnline } from "./useOnline";

/** The weather at a place, or null while it is being asked for. */
export const useWeather = (
  point: LonLat | undefined,
): { outcome: WeatherOutcome | null; retry: () => void } => {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{
    question: string;
    outcome: WeatherOutcome;
  }>();

  // To about a kilometre: GPS drift asks nothing new, and no provider learns of a stand.
  const [lon, lat] = point?.map((degrees) => Number(degrees.toFixed(2))) ?? [];
  const question = [lon, lat, online, attempt].join();

  useEffect(() => {
    if (lon === undefined) return;
    let wanted = true;
    void askWeather([lon, lat]).then(
      (outcome) => wanted && setAnswer({ question, outcome }),
    );
    return () => void (wanted = false);
  }, [lon, lat, question]);

  const answered = answer?.question === question ? answer.outcome : null;
  return {
    outcome: online ? answered : "offline",
    retry: () => setAttempt(attempt + 1),
  };
};
