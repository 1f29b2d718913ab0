const en = {
  title: "Sun Times",
  place: "Place",
  here: "Current position",
  lastKnown: "Last known position",
  atWaypoint: "A waypoint",
  date: "Date",
  previousDay: "Previous day",
  nextDay: "Next day",
  notAvailable: "Not available",
  events: {
    early: "Your earlier start: not legal light",
    start: "Legal light starts",
    sunrise: "Sunrise",
    sunset: "Sunset",
    end: "Legal light ends",
    late: "Your later end: not legal light",
  },
  edited: "With your own offset",
  phoneClock: "{{time}} on this phone’s clock",
  manitobaClock: "{{time}} Manitoba time (UTC−{{hours}})",
  rule: "In Manitoba, legal light runs from {{before}} minutes before sunrise to {{after}} minutes after sunset. It is rounded inward here.",
  noonLimit:
    "Non-Canadians hunting dark geese must stop at noon through October 11, 2026, in much of the south. See the season’s notes.",
};

const fr: typeof en = {
  title: "Heures du soleil",
  place: "Lieu",
  here: "Position actuelle",
  lastKnown: "Dernière position connue",
  atWaypoint: "Un repère",
  date: "Date",
  previousDay: "Jour précédent",
  nextDay: "Jour suivant",
  notAvailable: "Non disponible",
  events: {
    early: "Votre début avancé\u00a0: hors des heures légales",
    start: "Début des heures légales",
    sunrise: "Lever du soleil",
    sunset: "Coucher du soleil",
    end: "Fin des heures légales",
    late: "Votre fin retardée\u00a0: hors des heures légales",
  },
  edited: "Selon votre propre décalage",
  phoneClock: "{{time}} à l’heure de ce téléphone",
  manitobaClock: "{{time}} à l’heure du Manitoba (UTC−{{hours}})",
  rule: "Au Manitoba, les heures légales de chasse vont de {{before}} minutes avant le lever du soleil à {{after}} minutes après son coucher. Elles sont arrondies ici du côté prudent.",
  noonLimit:
    "Jusqu’au 11 octobre 2026 inclus, dans une grande partie du sud, les non-Canadiens qui chassent les bernaches et les oies rieuses doivent s’arrêter à midi. Voyez les notes de la saison.",
};

export const sun = { en, fr };
