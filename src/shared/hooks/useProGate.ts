import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { usePro } from "@/shared/stores/pro.store";

/** The one way into a Pro feature: runs it when unlocked, and otherwise shows the Pro screen. */
export const useProGate = (): ((feature: () => void) => void) => {
  const navigation =
    useNavigation<NativeStackNavigationProp<{ Pro: undefined }>>();
  const pro = usePro();
  return (feature) => (pro ? feature() : navigation.navigate("Pro"));
};
