import type { LonLat } from "@/domain/geo/point";
import type { PlacedReading } from "@/domain/locating/banner";
import type { Verdict } from "@/domain/locating/verdict";
import { pointOf } from "@/domain/waypoints/find";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { placeVerdict } from "./banner";
import { formatTime } from "./dates";
import { formatCoordinates, formatGpsAccuracy } from "./measures";
import type { Voice } from "./voice";

/** Plain text. The body stands alone, as a tweet has no subject. */
export interface Message {
  subject: string;
  body: string;
}

const compose = (
  voice: Voice,
  subject: string,
  point: LonLat,
  verdict: Verdict,
  more: string[] = [],
): Message => {
  const coordinates = formatCoordinates(point);
  const link = `https://maps.google.com/?q=${coordinates.replace(" ", "")}`;
  return {
    subject,
    body: [
      subject,
      coordinates,
      placeVerdict(voice, verdict),
      ...more,
      link,
    ].join("\n"),
  };
};

export const positionMessage = (
  voice: Voice,
  { fix, verdict }: PlacedReading,
  simulated: boolean,
): Message =>
  compose(
    voice,
    voice.t(simulated ? "banner.simulated" : "share.myLocation"),
    fix.point,
    verdict,
    [
      `${formatTime(voice, fix.at)} · ${formatGpsAccuracy(voice, fix.accuracyM)}`,
    ],
  );

/** A landowner's waypoint is often named after them, so that name stays behind too. */
export const waypointMessage = (
  voice: Voice,
  waypoint: Waypoint,
  verdict: Verdict,
): Message =>
  compose(
    voice,
    waypoint.category === "landowner"
      ? voice.t("share.aWaypoint")
      : waypoint.name.replace(/\s+/g, " "),
    pointOf(waypoint),
    verdict,
  );
