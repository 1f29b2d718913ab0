import { type ReactNode, useMemo } from "react";
import { Heading } from "@/components/ui/heading";
import { Notice } from "@/components/ui/notice";
import { ListPage } from "@/components/ui/page";
import { Text } from "@/components/ui/text";
import { listSeasons } from "@/domain/seasons/listing";
import { useToday } from "@/shared/hooks/useToday";
import { useVoice } from "@/shared/hooks/useVoice";
import { regulation } from "@/shared/instances/layers.instance";
import { seasonBook } from "@/shared/instances/tables.instance";
import { formatDate } from "@/shared/wording/dates";
import { OutOfDateNotice } from "./out-of-date-notice";
import { SeasonCard } from "./season-card";

interface SeasonsPageProps {
  title: string;
  /** Without one, every season is listed with its GHAs. */
  area?: string;
  action?: ReactNode;
}

export const SeasonsPage = ({ title, area, action }: SeasonsPageProps) => {
  const voice = useVoice();
  const { t } = voice;
  const today = useToday();

  const lines = useMemo(
    () => [
      ...listSeasons(seasonBook(), today, area).flatMap(
        ({ category, entries }) => [
          <Heading key={category}>{t(`seasons.category.${category}`)}</Heading>,
          ...entries.map((entry) => (
            <SeasonCard
              key={(entry.season ?? entry.species).id}
              entry={entry}
              showAreas={!area}
            />
          )),
          ...(entries.length > 0
            ? []
            : [
                <Text key={`${category}-none`}>{t("seasons.noneListed")}</Text>,
              ]),
        ],
      ),
      <Notice key="missing">{t("seasons.missing")}</Notice>,
    ],
    [t, today, area],
  );

  return (
    <ListPage
      title={title}
      action={action}
      items={lines}
      keyOf={({ key }) => key!}
      renderItem={(item) => item}
    >
      <Text kind="quiet">
        {t("seasons.edition", {
          year: regulation.year,
          date: formatDate(voice, regulation.publishedAt),
        })}
        {"\n"}
        {t("seasons.today", { date: formatDate(voice, today) })}
      </Text>
      <OutOfDateNotice />
      <Notice>{t("seasons.governs")}</Notice>
    </ListPage>
  );
};
