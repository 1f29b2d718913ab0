import { Pressable, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Glass } from "@/components/ui/glass";
import { type Colour, Icon, type IconName } from "@/components/ui/icons/icon";
import { Text } from "@/components/ui/text";
import type { Reading } from "@/domain/locating/banner";
import { useVoice } from "@/shared/hooks/useVoice";
import { regulation } from "@/shared/instances/layers.instance";
import { usePosition } from "@/shared/stores/position.store";
import { detail, headline } from "@/shared/wording/banner";
import theme from "@/theme.json";
import { askForLocation } from "./ask-for-location";
import { LandLines } from "./land-lines";

const LOOKS: Record<
  Reading["state"],
  { icon: IconName; colour: Colour; rim: Colour }
> = {
  inside: { icon: "certain", colour: "dusk-pale", rim: "rule" },
  border: { icon: "warning", colour: "amber", rim: "amber" },
  rough: { icon: "question", colour: "amber", rim: "amber" },
  outside: { icon: "none", colour: "ink", rim: "rule" },
  stale: { icon: "clock", colour: "ink-soft", rim: "ink-faint" },
  searching: { icon: "satellite", colour: "ink-soft", rim: "rule" },
  off: { icon: "pinOff", colour: "alarm", rim: "alarm" },
};

interface LocationBannerProps {
  onOpen: () => void;
}

export const LocationBanner = ({ onOpen }: LocationBannerProps) => {
  const voice = useVoice();
  const { reading, simulation } = usePosition();
  const { icon, colour, rim } = LOOKS[reading.state];
  const off = reading.state === "off";
  return (
    <Glass
      className="max-h-[45%] shrink-0"
      style={{ borderColor: theme.colors[rim] }}
    >
      <Pressable
        role="button"
        testID="banner"
        accessibilityHint={off ? undefined : voice.t("banner.opensDetails")}
        onPress={off ? askForLocation : onOpen}
        className="gap-1.5 px-4 py-3 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <Icon name={icon} colour={colour} size={28} />
          <Text
            kind="title"
            testID="banner-headline"
            className={reading.state === "stale" ? "text-ink-soft" : ""}
          >
            {headline(voice, reading)}
          </Text>
        </View>
        <Text kind="quiet" testID="banner-detail">
          {detail(voice, reading, regulation.layers.gha.toleranceM)}
        </Text>
        <LandLines />
        {simulation && (
          <Chip
            icon="joystick"
            colour="amber"
            label={voice.t("banner.simulated")}
          />
        )}
      </Pressable>
    </Glass>
  );
};
