import { Fact } from "@/components/ui/fact";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import type { AreaRef } from "@/domain/locating/tap";
import { useVoice } from "@/shared/hooks/useVoice";
import { areaName } from "@/shared/wording/lands";

interface AreaChoiceSheetProps {
  areas: AreaRef[];
  onOpen: (area: AreaRef) => void;
  onClose: () => void;
}

export const AreaChoiceSheet = ({
  areas,
  onOpen,
  onClose,
}: AreaChoiceSheetProps) => {
  const voice = useVoice();
  return (
    <Sheet title={voice.t("lands.choose")} onClose={onClose}>
      {areas.map((area) => (
        <Row
          key={area.kind + area.id}
          title={areaName(voice, area)}
          detail={
            area.kind === "wma" ? undefined : voice.t(`lands.kind.${area.kind}`)
          }
          onPress={() => onOpen(area)}
        />
      ))}
    </Sheet>
  );
};

interface ReserveSheetProps {
  name: string;
  onClose: () => void;
}

export const ReserveSheet = ({ name, onClose }: ReserveSheetProps) => {
  const { t } = useVoice();
  return (
    <Sheet title={t("lands.kind.reserves")} onClose={onClose}>
      <Fact label={t("lands.name")} value={name} />
      <Notice tone="warning">{t("lands.reserveNote")}</Notice>
    </Sheet>
  );
};
