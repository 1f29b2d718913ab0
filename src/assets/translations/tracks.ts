const en = {
  title: "Tracks",
  none: "No tracks yet. Import a GPX file, or record one with Pro Tools.",
  unnamed: "Track",
  points_one: "{{count}} point",
  points_other: "{{count}} points",
  deleteTitle: "Delete this track?",
  deleteMessage: "All its points will be deleted. This cannot be undone.",
  speed: "Speed",
  altitude: "Altitude",
  distance: "Distance",
  state: { ready: "Track recorder", recording: "Recording", paused: "Paused" },
  start: "Start",
  pause: "Pause",
  resume: "Resume",
  stop: "Stop",
  saved: "Track saved",
  foregroundOnly: "Records only while the app is on screen.",
  weakSignal: "Waiting for a good GPS signal. No points are being added.",
  recovered:
    "The app was closed while recording. Your track is kept, and paused.",
  batteryTitle: "Tracking drains the battery",
  batteryMessage:
    "Recording keeps GPS on, which can drain your battery heavily. To go on with the screen off, allow location “always” when asked.",
  batteryAccept: "Start recording",
  notificationTitle: "Recording your track",
  notificationBody: "GPS stays on until you pause or stop.",
};

const fr: typeof en = {
  title: "Tracés",
  none: "Aucun tracé pour l’instant. Importez un fichier GPX, ou enregistrez-en un avec les outils Pro.",
  unnamed: "Tracé",
  points_one: "{{count}} point",
  points_other: "{{count}} points",
  deleteTitle: "Supprimer ce tracé?",
  deleteMessage: "Tous ses points seront supprimés. C’est irréversible.",
  speed: "Vitesse",
  altitude: "Altitude",
  distance: "Distance",
  state: {
    ready: "Enregistreur de tracé",
    recording: "Enregistrement",
    paused: "En pause",
  },
  start: "Démarrer",
  pause: "Pause",
  resume: "Reprendre",
  stop: "Arrêter",
  saved: "Tracé enregistré",
  foregroundOnly: "N’enregistre que si l’appli est à l’écran.",
  weakSignal: "En attente d’un bon signal GPS. Aucun point n’est ajouté.",
  recovered:
    "L’appli a été fermée pendant l’enregistrement. Votre tracé est conservé, en pause.",
  batteryTitle: "Le suivi décharge la batterie",
  batteryMessage:
    "L’enregistrement garde le GPS allumé, ce qui peut vider la batterie rapidement. Pour continuer avec l’écran éteint, autorisez la position «\u00a0toujours\u00a0» lorsque l’appareil le demande.",
  batteryAccept: "Commencer l’enregistrement",
  notificationTitle: "Enregistrement de votre tracé",
  notificationBody: "Le GPS reste allumé jusqu’à la pause ou l’arrêt.",
};

export const tracks = { en, fr };
