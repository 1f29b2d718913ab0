import { useEffect, useEffectEvent } from "react";
import { liveReading, type Reading } from "@/domain/locating/banner";
import { NO_CUES, nextCue } from "@/domain/locating/cue";
import { announce, vibrate } from "@/shared/services/cues";
import { usePosition } from "@/shared/stores/position.store";
import { useSettings } from "@/shared/stores/settings.store";
import { headline } from "@/shared/wording/banner";
import { useVoice } from "./useVoice";

/** Announces each new headline, and vibrates for a new GHA or a nearing border. */
export const useBorderCues = (): void => {
  const voice = useVoice();
  const say = useEffectEvent((reading: Reading) => headline(voice, reading));

  useEffect(() => {
    let memory = NO_CUES;
    return usePosition.subscribe(({ reading }, previous) => {
      const text = say(reading);
      if (text !== say(previous.reading)) announce(text);
      const live = liveReading(reading);
      if (!live) return;
      const cue = nextCue(memory, live.verdict);
      memory = cue.memory;
      if (cue.due && useSettings.getState().hapticCue) vibrate();
    });
  }, []);
};
