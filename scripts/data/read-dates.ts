import { format, isValid, parse } from "date-fns";
import { refuse } from "../lib/refusal";

const UNAMBIGUOUS = [
  "yyyy-M-d",
  "d-MMM-yyyy",
  "d-MMM-yy",
  "d-MMMM-yyyy",
  "MMM-d-yyyy",
  "MMMM-d-yyyy",
];
const DAY_FIRST = ["d-M-yyyy", "d-M-yy"];
const MONTH_FIRST = ["M-d-yyyy", "M-d-yy"];

const readAs = (text: string, patterns: string[]): string | undefined => {
  const plain = text
    .replace(/[T ]0?0:00(:00)?(\.0+)?Z?$/, "")
    .replace(/[\s/.,-]+/g, "-");
  const date = patterns
    .map((pattern) => parse(plain, pattern, new Date(2050, 0)))
    .find((candidate) => isValid(candidate) && candidate.getFullYear() >= 2000);
  return date && format(date, "yyyy-MM-dd");
};

/**
 * A reader for dates as a spreadsheet rewrites them. Whether 01/02/2027 puts
 * the day first is settled by the table's other dates, or refused.
 */
export const dateReader = (all: string[]): ((text: string) => string) => {
  const proves = (order: string[], other: string[]): boolean =>
    all.some((text) => readAs(text, order) && !readAs(text, other));
  const dayFirst = proves(DAY_FIRST, MONTH_FIRST);
  const monthFirst = proves(MONTH_FIRST, DAY_FIRST);
  const order =
    dayFirst === monthFirst ? [] : dayFirst ? DAY_FIRST : MONTH_FIRST;
  return (text) =>
    readAs(text, [...UNAMBIGUOUS, ...order]) ??
    refuse(
      readAs(text, [...DAY_FIRST, ...MONTH_FIRST])
        ? `the date "${text}" could put the day or the month first. Write it as YYYY-MM-DD`
        : `"${text}" is not a date. Write it as YYYY-MM-DD`,
    );
};

/** "Oct 12" as "10-12". */
export const readDayOfYear = (text: string): string =>
  readAs(`${text} 2028`, UNAMBIGUOUS)?.slice(5) ??
  refuse(`"${text}" is not a day like Oct 12`);
