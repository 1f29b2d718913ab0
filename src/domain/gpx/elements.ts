import { isOnEarth, type LonLat } from "@/domain/geo/point";

/** An element as the XML parser gives it. One without attributes or children is a string. */
export type Element =
  string | { [name: string]: Element | Element[] | undefined };

export const childrenOf = (element: Element, name: string): Element[] => {
  const found = typeof element === "string" ? undefined : element[name];
  return found === undefined ? [] : Array.isArray(found) ? found : [found];
};

const allText = (element: Element): string =>
  typeof element === "string"
    ? element
    : Object.keys(element)
        .filter((name) => !name.startsWith("@"))
        .flatMap((name) => childrenOf(element, name).map(allText))
        .join(" ");

/** The text of a child, or with "@", of an attribute. Empty if there is none. */
export const textOf = (element: Element, name: string): string =>
  allText(childrenOf(element, name)[0] ?? "").trim();

export const numberOf = (element: Element, name: string): number | null => {
  const text = textOf(element, name);
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d\d?)?$/i.test(text) &&
    text.length < 40
    ? Number(text)
    : null;
};

export const positionOf = (element: Element): LonLat | null => {
  const [lon, lat] = [numberOf(element, "@lon"), numberOf(element, "@lat")];
  return lon !== null && lat !== null && isOnEarth([lon, lat])
    ? [lon, lat]
    : null;
};

/** GPX times are UTC, whether or not they say so. */
export const timeOf = (element: Element): number | null => {
  const match =
    /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d{3})?)[\d.]*(Z|[+-]\d\d:\d\d)?$/.exec(
      textOf(element, "time"),
    );
  return (
    (match && Date.parse(`${match[1]}T${match[2]}${match[3] ?? "Z"}`)) || null
  );
};
