const en = {
  title: "Settings",
  language: "Language",
  languages: { device: "Same as device", en: "English", fr: "Français" },
  units: "Units",
  unitNames: { metric: "Metric", imperial: "Imperial" },
  offsets: "Legal light offsets",
  before: "Minutes before sunrise",
  after: "Minutes after sunset",
  offsetError: "Enter whole minutes from 0 to {{most}}",
  widerThanLaw:
    "Wider than the law’s {{minutes}} minutes. That time is not legal light.",
  data: "Regulation data",
  version: "Version",
  boundaries: "Boundaries copied",
  credits: "Credits",
  creditsText:
    "Contains information from the Manitoba government, licensed under the OpenMB Information and Data Use Licence. Reserves: Natural Resources Canada, Open Government Licence – Canada. Places: GeoNames, CC BY 4.0. The French is model-translated and has not been reviewed.",
  unreadable_one:
    "{{count}} saved record could not be read. It is kept as it is, and the rest have loaded.",
  unreadable_other:
    "{{count}} saved records could not be read. They are kept as they are, and the rest have loaded.",
  storageUnavailable:
    "Your saved data could not be opened. Nothing has been changed. Restart the app.",
};

const fr: typeof en = {
  title: "Réglages",
  language: "Langue",
  languages: { device: "Comme l’appareil", en: "English", fr: "Français" },
  units: "Unités",
  unitNames: { metric: "Métriques", imperial: "Impériales" },
  offsets: "Décalages des heures légales",
  before: "Minutes avant le lever du soleil",
  after: "Minutes après le coucher du soleil",
  offsetError: "Entrez un nombre entier de 0 à {{most}}",
  widerThanLaw:
    "Plus que les {{minutes}} minutes prévues par la loi. Ce temps est hors des heures légales.",
  data: "Données réglementaires",
  version: "Version",
  boundaries: "Limites copiées le",
  credits: "Sources",
  creditsText:
    "Contient des renseignements du gouvernement du Manitoba, visés par la licence d’utilisation de renseignements et de données OpenMB. Réserves\u00a0: Ressources naturelles Canada, Licence du gouvernement ouvert – Canada. Lieux\u00a0: GeoNames, CC BY 4.0. Le français a été traduit par un modèle et n’a pas été révisé.",
  unreadable_one:
    "{{count}} élément enregistré est illisible. Il est conservé tel quel, et les autres sont chargés.",
  unreadable_other:
    "{{count}} éléments enregistrés sont illisibles. Ils sont conservés tels quels, et les autres sont chargés.",
  storageUnavailable:
    "Impossible d’ouvrir vos données. Rien n’a été modifié. Redémarrez l’appli.",
};

export const settings = { en, fr };
