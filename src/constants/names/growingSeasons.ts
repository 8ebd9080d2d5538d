import type { INTERVAL_PRESETS } from '../watering';

const SUMMER_CACTI = `
  Acanthocalycium Acharagma Ariocarpus Astrophytum Austrocylindropuntia Aylostera Aztekium
  Blossfeldia Browningia Carnegiea Cephalocereus Cereus Chamaecereus Cleistocactus Cochemiea
  Consolea Copiapoa Coryphantha Cumulopuntia Cylindropuntia Denmoza Discocactus Echinocactus
  Echinocereus Echinopsis Epithelantha Eriosyce Escobaria Espostoa Eulychnia Ferocactus Frailea
  Geohintonia Gymnocalycium Haageocereus Harrisia Homalocephala Kroenleinia Leuchtenbergia Lobivia
  Lophocereus Lophophora Maihueniopsis Mammillaria Matucana Melocactus Myrtillocactus Neobuxbaumia
  Notocactus Obregonia Opuntia Oreocereus Oroya Ortegocactus Pachycereus Parodia Pelecyphora
  Pilosocereus Polaskia Pterocactus Rebutia Soehrensia Stenocactus Stenocereus Stetsonia
  Strombocactus Sulcorebutia Tephrocactus Thelocactus Trichocereus Turbinicarpus Uebelmannia
  Weingartia
`;

const OTHER_SUMMER_GROWERS = `
  Adansonia Adenia Adenium Agave Alluaudia Beaucarnea Boswellia Bursera Caralluma Commiphora
  Cyphostemma Dasylirion Didierea Dorstenia Edithcolea Fockea Frithia Hoodia Huernia Ibervillea
  Jatropha Mangave Operculicarya Orbea Pachypodium Plumeria Pseudolithos Stapelia Uncarina Yucca
`;

const WINTER_GROWERS = `
  Aeonium Aichryson Argyroderma Braunsia Cephalophyllum Cheiridopsis Conophytum Diplosoma Dudleya
  Gethyllis Lachenalia Massonia Meyerophytum Mitrophyllum Monanthes Monilaria Oophytum Othonna
  Tylecodon
`;

const SPRING_AUTUMN_GROWERS = `
  Adromischus Aristaloe Astroloba Cotyledon Cremnosedum Curio Echeveria Gasteraloe Gasteria
  Graptopetalum Graptosedum Graptoveria Haworthia Haworthiopsis Jovibarba Orostachys Pachyphytum
  Pachyveria Rosularia Sedeveria Sedum Sempervivum Sinocrassula Tulista
`;

/** These grow in spring and autumn, and rot if they are watered in summer or winter. */
export const LIVING_STONE_GENERA = ['Dinteranthus', 'Lapidaria', 'Lithops', 'Pleiospilos'];
export const LIVING_STONE_INTERVALS = {
  intervalSpring: 21,
  intervalSummer: null,
  intervalAutumn: 14,
  intervalWinter: null,
};

function splitGenera(genusList: string): string[] {
  return genusList.trim().split(/\s+/);
}

/**
 * The genera whose usual growing season in cultivation matches an interval preset. Model-written.
 * A genus is absent if its species differ (Euphorbia, Aloe, Crassula), or if every preset would
 * harm it: forest cacti such as Rhipsalis have no dry rest.
 */
export const GENERA_BY_PRESET_ID: Record<(typeof INTERVAL_PRESETS)[number]['id'], string[]> = {
  summer: splitGenera(SUMMER_CACTI + OTHER_SUMMER_GROWERS),
  winter: splitGenera(WINTER_GROWERS),
  springAutumn: [...splitGenera(SPRING_AUTUMN_GROWERS), ...LIVING_STONE_GENERA],
};
