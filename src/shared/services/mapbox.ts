import Mapbox from "@rnmapbox/maps";
import { MAPBOX_TOKEN } from "@/constants";
import { once } from "@/domain/pacing";

/**
 * Android crashes on making a map view with a blank token, and turning off
 * telemetry makes one. So a token is set first, if only a placeholder.
 */
export const prepareMapbox = once(async (): Promise<void> => {
  await Mapbox.setAccessToken(MAPBOX_TOKEN || "pk.no-token");
  Mapbox.setTelemetryEnabled(false);
});
