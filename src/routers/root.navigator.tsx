import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { MapScreen } from "@/components/screens/map.screen";
import { SimulateScreen } from "@/components/screens/simulate.screen";
import { HAS_STAND_INS } from "@/constants";
import theme from "@/theme.json";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

const NIGHT = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: theme.colors.night },
};

export const RootNavigator = () => (
  <NavigationContainer theme={NIGHT} documentTitle={{ enabled: false }}>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Map" component={MapScreen} />
      {HAS_STAND_INS && (
        <Stack.Screen name="Simulate" component={SimulateScreen} />
      )}
    </Stack.Navigator>
  </NavigationContainer>
);
