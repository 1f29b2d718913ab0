import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "./App";
import { defineTrackTask } from "./shared/services/position/track-task";
import { recordInBackground } from "./shared/stores/recorder.store";

void preventAutoHideAsync();
defineTrackTask(recordInBackground);
registerRootComponent(App);
