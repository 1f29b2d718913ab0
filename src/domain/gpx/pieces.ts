import { GpxError } from "./gpx-error";

/** About 50 ms of parsing without a JIT. */
const PIECE_LENGTH = 48_000;
const DEEPEST = 64;

/** Marks an element that an earlier piece opened. */
export const CONTINUED = "hmw-continued";

const MARKUP =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<\?[^]*?(?:\?>|$)|<!DOCTYPE|<(\/?)([^\s<>/"']+)(?=[\s/>])(?:"[^"<]*"|'[^'<]*'|[^<>"'])*>/gi;

const KEPT_WHOLE = /(^|:)(wpt|trkpt|name)$/;

export interface Piece {
  xml: string;
  /** Where it starts and ends in the whole text. */
  from: number;
  to: number;
}

/**
 * Cuts XML into short documents, so that it can be checked and parsed without
 * freezing the screen. Elements open at a cut are closed there and opened
 * again in the next piece, so the pieces are well-formed only if the whole is.
 */
export function* cutIntoPieces(
  text: string,
  length = PIECE_LENGTH,
): Generator<Piece> {
  const open: string[] = [];
  let from = 0;
  let reopening = "";
  for (const { 0: markup, 1: closing, 2: name, index } of text.matchAll(
    MARKUP,
  )) {
    if (!name) {
      if (/^<!D/i.test(markup)) throw new GpxError("doctype");
    } else if (closing) {
      open.pop();
    } else {
      if (
        index - from >= length &&
        open.length > 0 &&
        !open.some((outer) => KEPT_WHOLE.test(outer))
      ) {
        const closers = open
          .map((outer) => `</${outer}>`)
          .reverse()
          .join("");
        yield {
          xml: reopening + text.slice(from, index) + closers,
          from,
          to: index,
        };
        reopening = open.map((outer) => `<${outer} ${CONTINUED}="1">`).join("");
        from = index;
      }
      if (!markup.endsWith("/>") && open.push(name) > DEEPEST)
        throw new GpxError("malformed");
    }
  }
  yield { xml: reopening + text.slice(from), from, to: text.length };
}
