const WORDS: [RegExp, string][] = [
  [/LAT(ITUDE)?\.?/g, " Y "],
  [/(LONGITUDE|LONG|LON|LNG)\.?/g, " X "],
  [/DEG(REES?|RÉS?)?/g, "°"],
  [/(\d) ?D ?(\d+) ?M ?([\d.,]+) ?S(?= ?[NSEWO])/g, "$1 $2 $3"],
  [/NORTH|NORD/g, "N"],
  [/SOUTH|SUD/g, "S"],
  [/WEST|OUEST|O/g, "W"],
  [/EAST|EST/g, "E"],
];

/**
 * Typed or pasted coordinates in one spelling: plain marks, decimal points,
 * N S E W, and Y and X for the labels "latitude" and "longitude".
 */
export const tidy = (text: string): string => {
  const marks = text
    .replace(/^["“«](.*)["”»]$/, "$1")
    .replace(/[º˚]/g, "°")
    .replace(/[’‘′´`ʼ]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, "")
    .replace(/[−‐-―]/g, "-")
    .toUpperCase();
  const spelled = WORDS.reduce(
    (result, [word, short]) => result.replace(word, short),
    marks,
  );
  return (
    /[NSEW]/.test(spelled) ? spelled.replace(/(\d)-(?=\d)/g, "$1 ") : spelled
  )
    .replace(/(?<![\d.])(\d+),(\d+)(?![\d.])/g, "$1.$2")
    .replace(/[:=()[\]\s]+/g, " ")
    .replace(/([+-]) /g, "$1")
    .replace(/\.$/, "")
    .trim();
};

const PAIR = String.raw`(-?\d+(?:\.\d+)?)(?:,|%2C)(?:\+|%20| )*(-?\d+(?:\.\d+)?)`;

/** A link's pin comes before the centre of its view. */
const LINK_FORMS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  new RegExp(
    String.raw`(?:[?&](?:q|query|ll|coordinate|daddr|destination)=|/(?:place|search)/)${PAIR}`,
    "i",
  ),
  new RegExp(String.raw`(?:^geo:(?!0,0\?)|/@)${PAIR}`, "i"),
];

export const isLink = (text: string): boolean => /^(https?:|geo:)/i.test(text);

export const pairInLink = (link: string): string | null => {
  const match = LINK_FORMS.map((form) => form.exec(link)).find(Boolean);
  return match ? `${match[1]}; ${match[2]}` : null;
};
