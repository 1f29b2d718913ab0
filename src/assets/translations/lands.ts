const en = {
  kind: {
    gha: "Game Hunting Area",
    wma: "Wildlife Management Area",
    reserves: "First Nations reserve",
    town: "Town",
    waypoint: "Waypoint",
  },
  layer: {
    wma: "Wildlife Management Areas",
    reserves: "First Nations reserves",
  },
  legend: { wma: "Teal, solid outline", reserves: "Pink, dotted outline" },
  wmaName: "{{name}} Wildlife Management Area",
  inside: "In {{name}}: rules differ",
  near: "In or near {{name}}: rules differ",
  more_one: "and {{count}} other",
  more_other: "and {{count}} others",
  choose: "Open which one?",
  name: "Name",
  description: "Description",
  hunting: "Hunting restrictions",
  vehicles: "Vehicle restrictions",
  species: "Species",
  partial: "This list may be incomplete.",
  notInData: "Not in this data",
  reserveNote:
    "Hunting rules differ inside this boundary. Check with the First Nation before you hunt here.",
};

const fr: typeof en = {
  kind: {
    gha: "Zone de chasse au gibier",
    wma: "Zone de gestion de la faune",
    reserves: "Réserve des Premières Nations",
    town: "Localité",
    waypoint: "Repère",
  },
  layer: {
    wma: "Zones de gestion de la faune",
    reserves: "Réserves des Premières Nations",
  },
  legend: { wma: "Turquoise, trait plein", reserves: "Rose, trait pointillé" },
  wmaName: "Zone de gestion de la faune {{name}}",
  inside: "{{name}}\u00a0: vous y êtes, les règles diffèrent",
  near: "{{name}}\u00a0: ici ou tout près, les règles diffèrent",
  more_one: "et {{count}} autre",
  more_other: "et {{count}} autres",
  choose: "Laquelle ouvrir?",
  name: "Nom",
  description: "Description",
  hunting: "Restrictions de chasse",
  vehicles: "Restrictions visant les véhicules",
  species: "Espèces",
  partial: "Cette liste peut être incomplète.",
  notInData: "Absent de ces données",
  reserveNote:
    "Les règles de chasse diffèrent à l’intérieur de ces limites. Renseignez-vous auprès de la Première Nation avant d’y chasser.",
};

export const lands = { en, fr };
