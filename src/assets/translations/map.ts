const en = {
  menu: "Menu",
  layers: "Layers",
  locate: "Locate me",
  failed: "The map cannot be drawn on this device. The banner still works.",
  simulate: "Simulate a position",
  simulateHelp:
    "Try the app from anywhere. Set a position here, then drag its ring on the map.",
  simulateHere: "Use this position",
  useGps: "Go back to GPS",
  dragPosition: "Drag the simulated position",
  pack: {
    title: "Offline map",
    unavailable:
      "This build has no base map. Boundaries and seasons are built in and work offline.",
    absent:
      "Boundaries and seasons are built in. Download Manitoba’s base map to see main roads and lakes offline.",
    complete: "Manitoba’s base map is on this device.",
    failed: "The download did not finish.",
    downloading: "Downloading the base map",
    download: "Download Manitoba",
    offline: "Connect to download",
  },
};

const fr: typeof en = {
  menu: "Menu",
  layers: "Couches",
  locate: "Me localiser",
  failed:
    "La carte ne peut pas s’afficher sur cet appareil. Le bandeau fonctionne toujours.",
  simulate: "Simuler une position",
  simulateHelp:
    "Essayez l’appli de n’importe où. Fixez une position ici, puis faites glisser son anneau sur la carte.",
  simulateHere: "Utiliser cette position",
  useGps: "Revenir au GPS",
  dragPosition: "Faire glisser la position simulée",
  pack: {
    title: "Carte hors ligne",
    unavailable:
      "Cette version n’a pas de fond de carte. Les limites et les saisons sont intégrées et fonctionnent hors ligne.",
    absent:
      "Les limites et les saisons sont intégrées. Téléchargez le fond de carte du Manitoba pour voir les routes principales et les lacs hors ligne.",
    complete: "Le fond de carte du Manitoba est sur cet appareil.",
    failed: "Le téléchargement n’a pas abouti.",
    downloading: "Téléchargement du fond de carte",
    download: "Télécharger le Manitoba",
    offline: "Connectez-vous pour télécharger",
  },
};

export const map = { en, fr };
