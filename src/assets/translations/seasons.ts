const en = {
  summary: "Season Summary",
  edition: "{{year}} seasons, published {{date}}",
  today: "Today in Manitoba: {{date}}",
  governs:
    "The official hunting guide and regulations govern. An open season is not permission to hunt on a spot: private land, parks and refuges are not mapped.",
  missing:
    "Not in this data: spring 2026 geese, bear and turkey from April 2027, heritage days, small game, trapping and Indigenous harvesting rights.",
  outOfDate: "Regulations may be out of date",
  dates: "{{opens}} to {{closes}}",
  undated: "Dates not in this data: see the hunting guide",
  noneListed: "No season listed",
  unconfirmed: "Unconfirmed: check the guide",
  category: {
    bigGame: "Big game",
    predator: "Predators",
    gameBird: "Game birds",
  },
  status: { open: "Open today", upcoming: "Upcoming", closed: "Closed" },
  licence: {
    all: "Residents, Canadians and non-Canadians",
    resident: "Manitoba resident",
    canadian: "Other Canadian resident",
    foreign: "Non-Canadian resident",
    youth: "Manitoba resident under 18",
    second: "Resident, second deer licence",
    third: "Resident, third deer licence",
    draw: "Resident draw licence",
    landowner: "Resident landowner elk draw",
    "elk-draw": "Draw elk licence",
    "elk-landowner": "Landowner elk licence",
  },
  weapon: {
    any: "General (rifle) season",
    archery: "Archery (no crossbow without a permit)",
    muzzleloader: "Muzzleloader or crossbow",
    "shotgun-muzzleloader": "Shotgun or muzzleloader",
    bird: "Bird equipment rules apply",
  },
};

const fr: typeof en = {
  summary: "Résumé des saisons",
  edition: "Saisons {{year}}, publiées le {{date}}",
  today: "Aujourd’hui au Manitoba\u00a0: {{date}}",
  governs:
    "Le guide de la chasse et les règlements officiels prévalent. Une saison ouverte n’autorise pas à chasser partout\u00a0: les terres privées, les parcs et les refuges ne sont pas cartographiés.",
  missing:
    "Absents de ces données\u00a0: les oies du printemps 2026, l’ours et le dindon à partir d’avril 2027, les journées de la relève, le petit gibier, le piégeage et les droits de récolte autochtones.",
  outOfDate: "Les règlements ne sont peut-être plus à jour",
  dates: "Du {{opens}} au {{closes}}",
  undated:
    "Dates absentes de ces données\u00a0: consultez le guide de la chasse",
  noneListed: "Aucune saison indiquée",
  unconfirmed: "Non confirmé\u00a0: vérifiez le guide",
  category: {
    bigGame: "Gros gibier",
    predator: "Prédateurs",
    gameBird: "Gibier à plume",
  },
  status: {
    open: "Ouverte aujourd’hui",
    upcoming: "À venir",
    closed: "Fermée",
  },
  licence: {
    all: "Résidents, Canadiens et non-Canadiens",
    resident: "Résident du Manitoba",
    canadian: "Autre résident canadien",
    foreign: "Résident non canadien",
    youth: "Résident du Manitoba de moins de 18 ans",
    second: "Résident, deuxième permis de cerf",
    third: "Résident, troisième permis de cerf",
    draw: "Permis par tirage pour résident",
    landowner: "Tirage au wapiti pour propriétaire foncier résident",
    "elk-draw": "Permis de wapiti par tirage",
    "elk-landowner": "Permis de wapiti pour propriétaire foncier",
  },
  weapon: {
    any: "Saison générale (carabine)",
    archery: "Arc (arbalète interdite sans permis)",
    muzzleloader: "Arme à chargement par la bouche ou arbalète",
    "shotgun-muzzleloader":
      "Fusil de chasse ou arme à chargement par la bouche",
    bird: "Règles d’équipement du gibier à plume",
  },
};

export const seasons = { en, fr };
