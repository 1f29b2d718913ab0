import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type Routes = {
  Map: undefined;
  Simulate: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation takes its types
    interface RootParamList extends Routes {}
  }
}
