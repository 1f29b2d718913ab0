import { vertexCount } from "@/domain/areas";
import type { AreaCollection } from "@/shared/interfaces/area";

const LISTED = 12;

const isLayer = (asset: object): asset is AreaCollection => "features" in asset;

/** An asset's entries as text, by the name that a maintainer knows each by. */
const entriesOf = (asset: object, prefix = ""): [string, string][] => {
  if (isLayer(asset)) {
    return asset.features.map((area) => [
      area.properties.id,
      JSON.stringify(area.geometry),
    ]);
  }
  if (Array.isArray(asset))
    return asset.map((entry) => [entry.id, JSON.stringify(entry)]);
  return Object.entries(asset).flatMap(([key, value]) =>
    typeof value === "object"
      ? entriesOf(value, `${prefix}${key}.`)
      : [[prefix + key, String(value)]],
  );
};

/** Lines that say how an asset differs from the last set's. */
export const describeChanges = (before: object, after: object): string[] => {
  const old = new Map(entriesOf(before));
  const current = new Map(entriesOf(after));
  const withValues = (key: string): string =>
    isLayer(after) || Array.isArray(after)
      ? key
      : `${key} ${old.get(key)} → ${current.get(key)}`;
  const groups = {
    added: [...current.keys()].filter((key) => !old.has(key)),
    removed: [...old.keys()].filter((key) => !current.has(key)),
    changed: [...current.keys()]
      .filter((key) => old.has(key) && old.get(key) !== current.get(key))
      .map(withValues),
  };
  const lines = Object.entries(groups)
    .filter(([, keys]) => keys.length > 0)
    .map(
      ([verb, keys]) =>
        `${verb} ${keys.length}: ${keys.slice(0, LISTED).join("; ")}${keys.length > LISTED ? "; …" : ""}`,
    );
  if (isLayer(before) && isLayer(after)) {
    lines.push(`vertices ${vertexCount(before)} → ${vertexCount(after)}`);
  }
  return lines;
};
