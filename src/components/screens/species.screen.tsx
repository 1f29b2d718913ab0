import { Page } from "@/components/ui/page";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { OutOfDateNotice } from "@/components/widgets/seasons/out-of-date-notice";
import { MANITOBA } from "@/domain/geo/point";
import { openingsFor } from "@/domain/seasons/openings";
import type { ScreenProps } from "@/routers/routes";
import { useToday } from "@/shared/hooks/useToday";
import { useVoice } from "@/shared/hooks/useVoice";
import { seasonBook } from "@/shared/instances/tables.instance";
import { useMapState } from "@/shared/stores/map.store";
import { openingLines } from "@/shared/wording/openings";

export const SpeciesScreen = ({ navigation }: ScreenProps<"Species">) => {
  const voice = useVoice();
  const today = useToday();
  const book = seasonBook();

  const filterBy = (species: string): void => {
    useMapState.setState({ species, target: { bounds: MANITOBA } });
    navigation.popToTop();
  };

  return (
    <Page title={voice.t("pro.tools.species")}>
      <Text kind="quiet">{voice.t("pro.filter.help")}</Text>
      <OutOfDateNotice />
      {book.species.map(({ id, name }) => (
        <Row
          key={id}
          title={name[voice.language]}
          detail={openingLines(voice, openingsFor(book, id, today))
            .map(({ text }) => text)
            .join("\n")}
          onPress={() => filterBy(id)}
        />
      ))}
    </Page>
  );
};
