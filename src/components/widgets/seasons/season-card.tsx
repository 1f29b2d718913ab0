import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import type { SeasonEntry } from "@/domain/seasons/listing";
import { useVoice } from "@/shared/hooks/useVoice";
import { seasonBook } from "@/shared/instances/tables.instance";
import { formatDate } from "@/shared/wording/dates";

const CHIPS = {
  open: { icon: "check", colour: "open" },
  upcoming: { icon: "clock", colour: "dusk-pale" },
  closed: { icon: "none", colour: "ink-soft" },
} as const;

interface SeasonCardProps {
  entry: SeasonEntry;
  showAreas: boolean;
}

export const SeasonCard = ({
  entry: { status, species, season },
  showAreas,
}: SeasonCardProps) => {
  const voice = useVoice();
  const { t, language } = voice;
  const { phrases } = seasonBook();
  return (
    <Card testID="season" className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text kind="strong">{species.name[language]}</Text>
        {status !== "undated" && (
          <Chip {...CHIPS[status]} label={t(`seasons.status.${status}`)} />
        )}
      </View>
      {season ? (
        <>
          <Text>
            {t("seasons.dates", {
              opens: formatDate(voice, season.opens),
              closes: formatDate(voice, season.closes),
            })}
          </Text>
          <Text kind="quiet">{`${t(`seasons.licence.${season.licence}`)} · ${t(`seasons.weapon.${season.weapon}`)}`}</Text>
          {season.notes
            .flatMap((id) => phrases.filter((phrase) => phrase.id === id))
            .map(({ id, text, condition }) => (
              <Text
                key={id}
                kind="quiet"
                className={condition ? "font-strong text-amber" : ""}
              >
                {`• ${text[language]}`}
              </Text>
            ))}
          {season.unconfirmed && (
            <Chip
              icon="warning"
              colour="amber"
              label={t("seasons.unconfirmed")}
            />
          )}
        </>
      ) : (
        <Text className="text-amber">{t("seasons.undated")}</Text>
      )}
      {showAreas && (
        <Text kind="quiet">
          {t("common.gha", {
            area: (season?.areas ?? species.undatedAreas).join(", "),
          })}
        </Text>
      )}
    </Card>
  );
};
