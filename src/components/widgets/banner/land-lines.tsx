import { Text } from "@/components/ui/text";
import { useVoice } from "@/shared/hooks/useVoice";
import { useLands } from "@/shared/stores/lands.store";
import { landLine } from "@/shared/wording/lands";

/** The sheet lists them all. */
const MOST_LINES = 2;

export const LandLines = () => {
  const voice = useVoice();
  const nearby = useLands((lands) => lands.nearby);
  const lines = nearby
    .slice(0, MOST_LINES)
    .map((land) => landLine(voice, land));
  if (nearby.length > MOST_LINES)
    lines.push(voice.t("lands.more", { count: nearby.length - MOST_LINES }));
  return lines.map((line) => (
    <Text key={line} kind="quiet" className="text-amber">
      {line}
    </Text>
  ));
};
