const NORTH_AMERICAN =
  /^(?:\+?1)?([2-9]\d\d[2-9]\d{6})(?:(?:x|ext|extension|poste|p|#|,)(\d{1,6}))?$/;

/** A North American number as it is dialled, or null if the text is not one. */
export const dialableNumber = (text: string): string | null => {
  const match = NORTH_AMERICAN.exec(
    text
      .normalize("NFKC")
      .toLowerCase()
      .replace(/,\s*(?=[a-z])|[\s()./‐-―−\u200e\u202a-\u202e-]/g, ""),
  );
  return match && `+1${match[1]}${match[2] ? `,${match[2]}` : ""}`;
};
