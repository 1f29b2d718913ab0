import { View } from "react-native";
import { Fact } from "@/components/ui/fact";
import { Text } from "@/components/ui/text";
import { liveReading } from "@/domain/locating/banner";
import { distanceSoFar, WORST_ACCURACY_M } from "@/domain/tracks/recording";
import { useVoice } from "@/shared/hooks/useVoice";
import type { Track } from "@/shared/interfaces/track";
import { usePosition } from "@/shared/stores/position.store";
import {
  formatAltitude,
  formatLength,
  formatSpeed,
} from "@/shared/wording/measures";

const UNKNOWN = "—";

interface TrackGaugesProps {
  track: Track | null;
}

export const TrackGauges = ({ track }: TrackGaugesProps) => {
  const voice = useVoice();
  const { t } = voice;
  const fix = usePosition(({ reading }) => liveReading(reading)?.fix);
  const { speedMps = null, altitudeM = null, accuracyM = Infinity } = fix ?? {};
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Fact
          label={t("tracks.distance")}
          value={formatLength(voice, track ? distanceSoFar(track) : 0)}
        />
        <Fact
          label={t("tracks.speed")}
          value={
            speedMps === null ? UNKNOWN : formatSpeed(voice, speedMps * 3.6, 1)
          }
        />
        <Fact
          label={t("tracks.altitude")}
          value={
            altitudeM === null ? UNKNOWN : formatAltitude(voice, altitudeM)
          }
        />
      </View>
      {track?.state === "recording" && accuracyM > WORST_ACCURACY_M && (
        <Text kind="quiet" className="text-amber">
          {t("tracks.weakSignal")}
        </Text>
      )}
    </>
  );
};
