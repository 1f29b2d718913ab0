import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Fact } from "@/components/ui/fact";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { frame } from "@/domain/geo/view";
import { isPlaced, type PlacedReading } from "@/domain/locating/banner";
import type { AreaRef } from "@/domain/locating/tap";
import { useVoice } from "@/shared/hooks/useVoice";
import { layerOf, regulation } from "@/shared/instances/layers.instance";
import { copyText } from "@/shared/services/clipboard";
import { useLands } from "@/shared/stores/lands.store";
import { useMapState } from "@/shared/stores/map.store";
import { usePosition } from "@/shared/stores/position.store";
import { areaLines, detail, headline } from "@/shared/wording/banner";
import { formatDate } from "@/shared/wording/dates";
import { landLine } from "@/shared/wording/lands";
import {
  formatAge,
  formatCoordinates,
  formatMargin,
} from "@/shared/wording/measures";
import { CueToggle } from "../cue-toggle";
import { askForLocation } from "./ask-for-location";

interface PositionSheetProps {
  onOpenArea: (area: AreaRef) => void;
  onClose: () => void;
}

const PositionFacts = ({
  reading,
  onOpenArea,
  onClose,
}: PositionSheetProps & { reading: PlacedReading }) => {
  const voice = useVoice();
  const { t } = voice;
  const { fix, verdict } = reading;
  const lands = useLands((state) => state.nearby);
  const coordinates = formatCoordinates(fix.point);

  const copy = async (): Promise<void> =>
    (await copyText(coordinates))
      ? toast(t("banner.sheet.copied"))
      : toast(t("banner.sheet.copyFailed"), "error");

  const showBorder = (): void => {
    useMapState.setState({
      pointsToBorder: true,
      target: frame(
        [fix.point, verdict.nearest.point],
        200 + verdict.nearest.distanceM / 2,
      ),
    });
    onClose();
  };

  return (
    <>
      {areaLines(voice, layerOf("gha"), reading).map(({ area, text }) => (
        <Row
          key={area}
          title={t("common.gha", { area })}
          detail={text}
          onPress={() => onOpenArea({ kind: "gha", id: area })}
        />
      ))}
      {lands.map((land) => (
        <Row
          key={land.kind + land.id}
          title={landLine(voice, land)}
          onPress={() => onOpenArea(land)}
        />
      ))}
      <Button label={t("banner.sheet.showBorder")} onPress={showBorder} />
      <View className="flex-row flex-wrap gap-x-6 gap-y-2 px-1">
        <Fact label={t("banner.sheet.coordinates")} value={coordinates} />
        <Fact
          label={t("banner.sheet.accuracy")}
          value={`±${formatMargin(voice, fix.accuracyM)}`}
        />
        <Fact label={t("banner.sheet.age")} value={formatAge(reading.ageS)} />
      </View>
      <Button label={t("banner.sheet.copy")} onPress={copy} />
      {reading.approximate && (
        <Button
          tone="main"
          label={t("banner.sheet.openSettings")}
          onPress={askForLocation}
        />
      )}
    </>
  );
};

export const PositionSheet = (props: PositionSheetProps) => {
  const voice = useVoice();
  const { reading, simulation } = usePosition();
  const { copiedAt, toleranceM } = regulation.layers.gha;
  return (
    <Sheet title={headline(voice, reading)} onClose={props.onClose}>
      <Text kind="quiet" className="px-1">
        {detail(voice, reading, toleranceM)}
      </Text>
      {simulation && (
        <Notice tone="warning">{voice.t("banner.simulated")}</Notice>
      )}
      {isPlaced(reading) && <PositionFacts {...props} reading={reading} />}
      <Notice>
        {voice.t("banner.sheet.boundaries", {
          date: formatDate(voice, copiedAt),
          tolerance: formatMargin(voice, toleranceM),
        })}
      </Notice>
      <CueToggle />
    </Sheet>
  );
};
