import { Card } from "@/components/ui/card";
import { Fact } from "@/components/ui/fact";
import { Text } from "@/components/ui/text";
import type { LonLat } from "@/domain/geo/point";
import { sunDay, sunEvents } from "@/domain/legal-light";
import { useVoice } from "@/shared/hooks/useVoice";
import { lawOffsets, regulation } from "@/shared/instances/layers.instance";
import { useSettings } from "@/shared/stores/settings.store";
import { formatOnBothClocks } from "@/shared/wording/dates";

interface SunCardProps {
  point: LonLat | undefined;
  date: string;
}

export const SunCard = ({ point, date }: SunCardProps) => {
  const voice = useVoice();
  const { t } = voice;
  const { lightBeforeMin, lightAfterMin } = useSettings();
  const own = {
    beforeMin: lightBeforeMin ?? lawOffsets.beforeMin,
    afterMin: lightAfterMin ?? lawOffsets.afterMin,
  };
  const day = point && sunDay(point, date);
  return (
    <Card>
      {day ? (
        sunEvents(day, lawOffsets, own).map(({ kind, at, edited }) => (
          <Fact
            key={kind}
            large={kind === "start" || kind === "end"}
            label={t(`sun.events.${kind}`)}
            value={formatOnBothClocks(
              voice,
              at,
              date,
              regulation.utcOffsetMinutes,
            )}
            note={edited ? t("sun.edited") : undefined}
          />
        ))
      ) : (
        <Text>{t("sun.notAvailable")}</Text>
      )}
    </Card>
  );
};
