import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icons/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { LocationBanner } from "@/components/widgets/banner/location-banner";
import { PositionSheet } from "@/components/widgets/banner/position-sheet";
import { requireLivePosition } from "@/components/widgets/banner/require-live-position";
import { HuntingMap } from "@/components/widgets/map/hunting-map";
import { OfflineMapCard } from "@/components/widgets/offline-map-card";
import { HAS_STAND_INS } from "@/constants";
import type { ScreenProps } from "@/routers/routes";
import { showFix } from "@/shared/hooks/useFollowingCamera";
import { useMapState } from "@/shared/stores/map.store";

const hidePointer = (): void => useMapState.setState({ pointsToBorder: false });

export const MapScreen = ({ navigation }: ScreenProps<"Map">) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState<"position" | "layers" | null>(null);
  const close = (): void => setSheet(null);
  const locate = (): void => {
    const live = requireLivePosition();
    if (live) showFix(live.fix);
  };
  return (
    <View className="flex-1 bg-night">
      <HuntingMap onPress={hidePointer} onLongPress={hidePointer} />
      <View
        pointerEvents="box-none"
        className="flex-1 gap-3 px-[5%]"
        style={{ paddingTop: insets.top + 8 }}
      >
        <View pointerEvents="box-none" className="flex-row justify-between">
          <IconButton
            icon="layers"
            label={t("map.layers")}
            onPress={() => setSheet("layers")}
          />
          {HAS_STAND_INS && (
            <IconButton
              icon="joystick"
              label={t("map.simulate")}
              onPress={() => navigation.navigate("Simulate")}
            />
          )}
          <IconButton icon="locate" label={t("map.locate")} onPress={locate} />
        </View>
        <LocationBanner onOpen={() => setSheet("position")} />
      </View>
      {sheet === "position" && (
        <PositionSheet onOpenArea={close} onClose={close} />
      )}
      {sheet === "layers" && (
        <Sheet title={t("map.layers")} onClose={close}>
          <OfflineMapCard />
        </Sheet>
      )}
    </View>
  );
};
