import { common } from "./common";

const en = {
  title: "Weather",
  loading: "Getting the weather",
  offline: "Weather needs an internet connection.",
  unavailable: "Weather unavailable, try again",
  noPlace: "No position yet. Wait for GPS, or choose a waypoint.",
  sample: "Sample readings, not real weather.",
  temperature: "Temperature",
  wind: "Wind",
  windFrom: "{{speed}} from the {{direction}}",
  from: common.en.compass,
  conditions: "Conditions",
  sky: {
    clear: "Clear",
    cloudy: "Cloudy",
    rain: "Rain",
    snow: "Snow",
    fog: "Fog",
  },
  observed: "Time of the reading",
};

const fr: typeof en = {
  title: "Météo",
  loading: "Chargement de la météo",
  offline: "La météo nécessite une connexion Internet.",
  unavailable: "Météo indisponible, réessayez",
  noPlace:
    "Aucune position pour l’instant. Attendez le GPS ou choisissez un repère.",
  sample: "Données d’exemple, pas la vraie météo.",
  temperature: "Température",
  wind: "Vent",
  windFrom: "{{speed}} {{direction}}",
  from: {
    n: "du nord",
    ne: "du nord-est",
    e: "de l’est",
    se: "du sud-est",
    s: "du sud",
    sw: "du sud-ouest",
    w: "de l’ouest",
    nw: "du nord-ouest",
  },
  conditions: "Conditions",
  sky: {
    clear: "Dégagé",
    cloudy: "Nuageux",
    rain: "Pluie",
    snow: "Neige",
    fog: "Brouillard",
  },
  observed: "Heure du relevé",
};

export const weather = { en, fr };
