import { Button } from "@/components/ui/button";
import { Fact } from "@/components/ui/fact";
import { Sheet } from "@/components/ui/sheet";
import { liveReading } from "@/domain/locating/banner";
import { useVoice } from "@/shared/hooks/useVoice";
import { regulation } from "@/shared/instances/layers.instance";
import { usePosition } from "@/shared/stores/position.store";
import { placeVerdict } from "@/shared/wording/banner";
import {
  formatCoordinates,
  formatGpsAccuracy,
} from "@/shared/wording/measures";
import { call } from "./call";

interface TipSheetProps {
  onClose: () => void;
}

export const TipSheet = ({ onClose }: TipSheetProps) => {
  const voice = useVoice();
  const { t } = voice;
  const { reading, simulation } = usePosition();
  const live = liveReading(reading);
  const about = live && [
    placeVerdict(voice, live.verdict),
    formatGpsAccuracy(voice, live.fix.accuracyM),
    ...(simulation ? [t("banner.simulated")] : []),
  ];
  return (
    <Sheet title={t("tip.title")} onClose={onClose}>
      <Fact large label={t("tip.number")} value={regulation.tipNumber} />
      <Fact
        label={t("tip.yourPosition")}
        value={live ? formatCoordinates(live.fix.point) : t("tip.unknown")}
        note={about?.join(" · ")}
      />
      <Button
        tone="main"
        label={t("tip.call")}
        onPress={() => call(regulation.tipNumber)}
      />
      <Button label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
};
