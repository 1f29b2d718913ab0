import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "./App";
import { defineTrackTask } from "./shared/services/position/track-task";
import { recordInBackground } from "./shared/stores/recorder.store";

defineTrackTask(recordInBackground);
registerRootComponent(App);
