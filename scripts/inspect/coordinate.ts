import { parsePair } from "@/domain/coordinates/coordinates";
import { i18n } from "@/shared/instances/i18n.instance";
import { refuse } from "../lib/refusal";

export const coordinate = (texts: string[]): object[] => {
  if (texts.length === 0) refuse("Usage: inspect coordinate TEXT…");
  return texts
    .map(parsePair)
    .map(({ value, error }) =>
      error
        ? { error: i18n.t(`coordinates.errors.${error}`) }
        : { lat: value[1], lon: value[0] },
    );
};
