import type { Voice } from "./voice";

export const formatDate = ({ t, language }: Voice, date: string): string => {
  const [year, month, day] = date.split("-").map(Number);
  return t("common.date", {
    year,
    month: t("common.months").split(",")[month - 1],
    day: language === "fr" && day === 1 ? "1er" : day,
  });
};
