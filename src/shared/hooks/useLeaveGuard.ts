import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

/** While `guarded`, holds back any way out of the screen until the user has answered. */
export const useLeaveGuard = (
  guarded: boolean,
): { asking: boolean; stay: () => void; leave: () => void } => {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(guarded, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (!guarded || Platform.OS !== "web") return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [guarded]);

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: () => held && navigation.dispatch(held),
  };
};
