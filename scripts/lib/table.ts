import Papa from "papaparse";
import { readText } from "./files";
import { at, refuse } from "./refusal";

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Trimmed, by lower-case column name. A column that the file lacks is absent. */
  cells: Record<string, string>;
}

const DELIMITERS = [",", ";", "\t", "|"];

const tidy = (cell: string): string =>
  cell
    .normalize("NFC")
    .replace(/[\u200b\ufeff]/g, "")
    .trim();

const columnName = (cell: string): string =>
  tidy(cell)
    .toLowerCase()
    .replace(/[\s-]+/g, "_");

/** A CSV file as spreadsheets save it. The header is the first row that names all of `columns`. */
export const readTable = (file: string, columns: string[]): Row[] => {
  const text = readText(file).replace(/\r\n?/g, "\n");
  const isHeader = (cells: string[]): boolean => {
    const names = cells.map(columnName);
    return columns.every((column) => names.includes(column));
  };
  const delimiter =
    DELIMITERS.find((delimiter) =>
      Papa.parse<string[]>(text, { delimiter, preview: 50 }).data.some(
        isHeader,
      ),
    ) ?? refuse(`no header row with the columns ${columns.join(", ")}`);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors.length > 0)
    refuse(`row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  const headerAt = data.findIndex(isHeader);
  const names = data[headerAt].map(columnName);
  const twice = names.find((name, i) => name && names.indexOf(name) !== i);
  if (twice) refuse(`two columns are named ${twice}`);

  return data.flatMap((raw, index) => {
    const cells = raw.map(tidy);
    if (index <= headerAt || !cells.some(Boolean) || isHeader(cells)) return [];
    if (cells.slice(names.length).some(Boolean)) {
      refuse(
        `row ${index + 1}: more cells than columns. Quote any cell that holds a "${delimiter}"`,
      );
    }
    return {
      number: index + 1,
      cells: Object.fromEntries(names.map((name, i) => [name, cells[i] ?? ""])),
    };
  });
};

export const mapRows = <T>(
  rows: Row[],
  read: (cells: Row["cells"]) => T,
): T[] =>
  rows.map(({ number, cells }) => at(`row ${number}`, () => read(cells)));

/** A number with a decimal point or comma. An empty cell gives NaN. */
export const readNumber = (cells: Row["cells"], column: string): number => {
  const text = cells[column]
    .normalize("NFKC")
    .replace(/^'| (?=\d{3}\b)/g, "")
    .replace("−", "-")
    .replace(",", ".");
  if (/^(nan|null|n\/?a)?$/i.test(text)) return NaN;
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text)
    ? Number(text)
    : refuse(`${column} "${cells[column]}" is not a plain number`);
};

/** The same, for amounts, where 1,500 or 1.500 may be thousands. `decimalMark` is the one that the row uses elsewhere. */
export const readAmount = (
  cells: Row["cells"],
  column: string,
  decimalMark: string,
): number =>
  /^[1-9]\d{0,2}[.,]\d{3}$/.test(cells[column]) &&
  !cells[column].includes(decimalMark)
    ? refuse(
        `${column} "${cells[column]}" could be thousands or decimals. Write it without a thousands mark`,
      )
    : readNumber(cells, column);
