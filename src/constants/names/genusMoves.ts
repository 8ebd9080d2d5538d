/** Genera under which the same species is sold. Both lists are separated by whitespace. */
interface GenusMove {
  genera: string;
  /** The species that moved, in any gender. If omitted, the move applies to every epithet. */
  epithets?: string;
}

const CACTUS_MOVES: GenusMove[] = [
  { genera: 'Parodia Notocactus Eriocactus Brasilicactus Brasiliparodia Wigginsia Malacocarpus' },
  {
    genera: `Eriosyce Neoporteria Neochilenia Horridocactus Pyrrhocactus Islaya Thelocephala
      Chileorebutia Rimacactus`,
  },
  {
    genera: `Echinopsis Lobivia Trichocereus Soehrensia Helianthocereus Pseudolobivia Chamaecereus
      Leucostele Setiechinopsis`,
  },
  { genera: 'Acanthocalycium Echinopsis Lobivia' },
  {
    genera: 'Reicheocactus Echinopsis Lobivia Rebutia',
    epithets: 'famatimensis bonnieae pseudoreicheanus',
  },
  { genera: 'Rebutia Aylostera Mediolobivia Digitorebutia' },
  { genera: 'Rebutia Sulcorebutia Weingartia Cintia' },
  {
    genera: 'Lobivia Rebutia Aylostera Mediolobivia',
    epithets: 'pygmaea einsteinii steinmannii atrovirens euanthema',
  },
  {
    genera: `Mammillaria Cochemiea Mamillopsis Dolichothele Bartschella Phellosperma Krainzia
      Solisia Mammilloydia Porfiria Oehmea Neomammillaria Chilita`,
  },
  {
    genera: 'Ortegocactus Neolloydia Cochemiea Coryphantha',
    epithets: 'macdougallii conoidea matehualensis',
  },
  { genera: 'Escobaria Pelecyphora Coryphantha Neobesseya Cochiseia Encephalocarpus' },
  { genera: 'Acharagma Escobaria Gymnocactus', epithets: 'roseana aguirreana' },
  { genera: 'Cumarinia Coryphantha Neolloydia', epithets: 'odorata' },
  { genera: 'Turbinicarpus Gymnocactus Rapicactus Kadenicarpus Normanbokea Neolloydia' },
  {
    genera: 'Turbinicarpus Kadenicarpus Pelecyphora Strombocactus Toumeya',
    epithets: 'pseudopectinatus valdezianus schmiedickeanus lophophoroides pseudomacrochele',
  },
  { genera: 'Ariocarpus Roseocactus Neogomesia Anhalonium' },
  { genera: 'Astrophytum Digitostigma' },
  { genera: 'Stenocactus Echinofossulocactus' },
  { genera: 'Sclerocactus Ancistrocactus Echinomastus Glandulicactus Toumeya' },
  { genera: 'Pediocactus Navajoa Utahia Pilocanthus Toumeya' },
  { genera: 'Pediocactus Sclerocactus', epithets: 'papyracanthus' },
  {
    genera: 'Hamatocactus Ferocactus Thelocactus Glandulicactus Sclerocactus',
    epithets: 'setispinus hamatacanthus uncinatus crassihamatus leucacanthus bicolor',
  },
  { genera: 'Echinocactus Kroenleinia Homalocephala' },
  { genera: 'Copiapoa Pilocopiapoa' },
  { genera: 'Gymnocalycium Brachycalycium' },
  { genera: 'Matucana Submatucana Eomatucana Borzicactus' },
  { genera: 'Oreocereus Morawetzia Arequipa Borzicactus' },
  {
    genera: `Cleistocactus Borzicactus Loxanthocereus Bolivicereus Hildewintera Winterocereus
      Seticereus Akersia Cephalocleistocactus`,
  },
  { genera: 'Espostoa Pseudoespostoa Thrixanthocereus Vatricania' },
  { genera: 'Espostoopsis Austrocephalocereus Micranthocereus Siccobaccatus' },
  { genera: 'Coleocephalocereus Buiningia' },
  { genera: 'Arrojadoa Pierrebraunia Stephanocereus Floribunda' },
  { genera: 'Haageocereus Pygmaeocereus' },
  { genera: 'Browningia Azureocereus Gymnocereus' },
  { genera: 'Neoraimondia Neocardenasia' },
  { genera: 'Corryocactus Erdisia' },
  { genera: 'Cereus Monvillea Piptanthocereus Subpilocereus Mirabella Praecereus' },
  { genera: 'Harrisia Eriocereus Roseocereus' },
  { genera: 'Pilosocereus Pilocereus Pseudopilocereus Xiquexique Cephalocereus' },
  { genera: 'Cephalocereus Neobuxbaumia Haseltonia Neodawsonia' },
  { genera: 'Pachycereus Lophocereus Marginatocereus Backebergia Mitrocereus Lemaireocereus' },
  {
    genera: `Stenocereus Lemaireocereus Ritterocereus Machaerocereus Rathbunia Isolatocereus
      Hertrichocereus Marshallocereus`,
  },
  { genera: 'Stenocereus Pachycereus Lophocereus Marginatocereus', epithets: 'marginatus weberi' },
  { genera: 'Polaskia Heliabravoa Lemaireocereus' },
  { genera: 'Peniocereus Acanthocereus Nyctocereus Neoevansia Wilcoxia' },
  { genera: 'Echinocereus Wilcoxia Morangaya' },
  { genera: 'Leptocereus Dendrocereus' },
  { genera: 'Selenicereus Hylocereus Cryptocereus Deamia Strophocactus Weberocereus' },
  { genera: 'Disocactus Aporocactus Heliocereus Nopalxochia Chiapasia Epiphyllum Phyllocactus' },
  { genera: 'Epiphyllum Selenicereus Marniera', epithets: 'chrysocardium anthonyanum' },
  { genera: 'Pseudorhipsalis Wittia Wittiocactus Disocactus Kimnachia' },
  { genera: 'Rhipsalis Pseudorhipsalis Kimnachia', epithets: 'ramulosa' },
  {
    genera: 'Rhipsalis Lepismium Pfeiffera Acanthorhipsalis Erythrorhipsalis Lymanbensonia Hatiora',
  },
  { genera: 'Schlumbergera Zygocactus Epiphyllanthus Rhipsalidopsis Hatiora' },
  { genera: 'Pereskia Leuenbergeria Rhodocactus' },
  { genera: 'Opuntia Cylindropuntia Austrocylindropuntia' },
  { genera: 'Opuntia Brasiliopuntia Consolea Nopalea Tacinga Miqueliopuntia Salmonopuntia' },
  { genera: 'Opuntia Grusonia Corynopuntia Micropuntia Marenopuntia' },
  { genera: 'Opuntia Airampoa Tunilla' },
  { genera: 'Opuntia Tephrocactus Maihueniopsis Cumulopuntia Puna Punotia Austrocylindropuntia' },
];

const SUCCULENT_MOVES: GenusMove[] = [
  { genera: 'Haworthia Haworthiopsis Tulista' },
  { genera: 'Astroloba Poellnitzia Apicra' },
  { genera: 'Aloe Aristaloe', epithets: 'aristata' },
  { genera: 'Aloe Gonialoe', epithets: 'variegata dinteri sladeniana' },
  { genera: 'Aloe Kumara', epithets: 'plicatilis haemanthifolia' },
  { genera: 'Aloe Aloidendron Aloiampelos Aloestrela Lomatophyllum Chortolirion' },
  { genera: 'Agave Manfreda' },
  { genera: 'Yucca Hesperoyucca' },
  { genera: 'Beaucarnea Nolina Calibanus' },
  { genera: 'Dracaena Sansevieria' },
  { genera: 'Deuterocohnia Abromeitiella' },
  { genera: 'Ledebouria Scilla Drimiopsis Resnova' },
  { genera: 'Albuca Ornithogalum', epithets: 'bracteata concordiana osmynella unifoliata' },
  { genera: 'Drimia Urginea Rhadamanthus Schizobasis' },
  { genera: 'Tradescantia Setcreasea Rhoeo' },
  { genera: 'Kalanchoe Bryophyllum Kitchingia' },
  { genera: 'Aeonium Greenovia' },
  { genera: 'Aeonium Sempervivum', epithets: 'arboreum tabuliforme haworthii' },
  { genera: 'Sempervivum Jovibarba' },
  { genera: 'Sedum Hylotelephium Phedimus Petrosedum Rhodiola' },
  { genera: 'Rosularia Prometheum Sempervivella' },
  { genera: 'Orostachys Meterostachys' },
  { genera: 'Umbilicus Chiastophyllum' },
  { genera: 'Graptopetalum Tacitus' },
  { genera: 'Graptopetalum Sedum Echeveria', epithets: 'paraguayense suaveolens craigii' },
  { genera: 'Graptopetalum Pachyphytum', epithets: 'amethystinum' },
  { genera: 'Cremnophila Sedum Echeveria', epithets: 'linguifolia nutans' },
  { genera: 'Echeveria Urbinia Oliveranthus' },
  { genera: 'Dudleya Hasseanthus Stylophyllum' },
  { genera: 'Crassula Rochea Tillaea' },
  { genera: 'Senecio Curio Kleinia Caputia Baculellum Notonia' },
  { genera: 'Senecio Pittocaulon Delairea' },
  { genera: 'Othonna Crassothonna' },
  { genera: 'Euphorbia Monadenium Pedilanthus Synadenium Elaeophorbia Endadenium' },
  { genera: 'Anacampseros Avonia Grahamia' },
  { genera: 'Portulacaria Ceraria' },
  { genera: 'Talinum Phemeranthus' },
  { genera: 'Cistanthe Calandrinia' },
  { genera: 'Monsonia Sarcocaulon' },
  { genera: 'Coleus Plectranthus' },
  { genera: 'Cyphostemma Cissus' },
  { genera: 'Dioscorea Testudinaria' },
  { genera: 'Fouquieria Idria' },
  { genera: 'Sinningia Rechsteineria' },
  { genera: 'Pseudobombax Bombax' },
  { genera: 'Ceiba Chorisia' },
  { genera: 'Xerosicyos Zygosicyos' },
  { genera: 'Cynanchum Sarcostemma Folotsia' },
  { genera: 'Ceropegia Brachystelma' },
  { genera: 'Ceropegia Stapelia', epithets: 'gigantea grandiflora leendertziae' },
  { genera: 'Ceropegia Huernia', epithets: 'zebrina schneideriana' },
  { genera: 'Matelea Gonolobus' },
  { genera: 'Orbea Stapelia Orbeopsis Orbeanthus Diplocyatha Stultitia' },
  { genera: 'Orbea Caralluma Orbeopsis Pachycymbium Angolluma' },
  { genera: 'Stapelia Tromotriche Tridentea Gonostemon' },
  {
    genera: `Caralluma Apteranthes Boucerosia Desmidorchis Monolluma Caudanthera Australluma
      Quaqua Frerea`,
  },
  { genera: 'Trichocaulon Larryleachia Lavrania Hoodia' },
  { genera: 'Tavaresia Decabelone' },
  {
    genera: `Mesembryanthemum Aptenia Sceletium Phyllobolus Psilocaulon Dactylopsis Sphalmanthus
      Prenia Aridaria Brownanthus`,
  },
  { genera: 'Cleretum Dorotheanthus Mesembryanthemum' },
  {
    genera: 'Mesembryanthemum Delosperma Carpobrotus Lampranthus',
    epithets: 'cooperi edulis acinaciformis spectabilis',
  },
  { genera: 'Conophytum Ophthalmophyllum Herreanthus Berrisfordia' },
  { genera: 'Cheiridopsis Ihlenfeldtia Odontophorus' },
  { genera: 'Gibbaeum Muiria Imitaria Antegibbaeum' },
  { genera: 'Pleiospilos Tanquana Punctillaria' },
  { genera: 'Aloinopsis Nananthus Deilanthe Prepodesma Titanopsis Rabiea' },
  { genera: 'Delosperma Corpuscularia' },
  { genera: 'Lampranthus Oscularia' },
  { genera: 'Braunsia Lampranthus Echinus', epithets: 'maximiliani apiculata' },
];

/** Relates `formerGenus` to each of `currentGenera`, but not those genera to each other. */
function createSplitMoves(formerGenus: string, currentGenera: string): GenusMove[] {
  return currentGenera.split(/\s+/).map((genus) => ({ genera: `${formerGenus} ${genus}` }));
}

const SPLIT_MOVES: GenusMove[] = [
  ...createSplitMoves(
    'Cereus',
    `Acanthocereus Carnegiea Cephalocereus Cleistocactus Harrisia Hylocereus Lophocereus
    Myrtillocactus Pachycereus Peniocereus Pilosocereus Selenicereus Stenocereus Stetsonia`,
  ),
  ...createSplitMoves(
    'Echinocactus',
    'Astrophytum Copiapoa Ferocactus Gymnocalycium Parodia Sclerocactus Stenocactus Thelocactus',
  ),
  ...createSplitMoves('Cotyledon', 'Adromischus Dudleya Tylecodon Umbilicus'),
];

/** A hybrid between two genera is often sold under the name of either parent. */
const HYBRID_MOVES: GenusMove[] = [
  { genera: 'Echeveria Graptoveria Pachyveria Sedeveria' },
  { genera: 'Graptopetalum Graptoveria Graptosedum Graptophytum' },
  { genera: 'Sedum Sedeveria Graptosedum Pachysedum Cremnosedum' },
  { genera: 'Pachyphytum Pachyveria Pachysedum Graptophytum' },
  { genera: 'Aeonium Semponium' },
  { genera: 'Gasteria Gasteraloe Gastrolea Gasterhaworthia Gasworthia' },
  { genera: 'Aloe Gasteraloe Gastrolea Alworthia' },
  { genera: 'Agave Manfreda Mangave' },
  { genera: 'Echinopsis Chamaecereus Lobivia Chamaelobivia' },
  { genera: 'Disocactus Aporocactus Epiphyllum Aporophyllum Epicactus' },
  { genera: 'Ferocactus Ferobergia' },
];

/** Moves are not transitive: two genera that share no move are unrelated. */
export const GENUS_MOVES: readonly GenusMove[] = [
  ...CACTUS_MOVES,
  ...SUCCULENT_MOVES,
  ...SPLIT_MOVES,
  ...HYBRID_MOVES,
];
