const MOST_COMMON_GENERA = `
  Echeveria Haworthia Mammillaria Crassula Aloe Agave Sedum Euphorbia Lithops Gymnocalycium
  Astrophytum Aeonium Kalanchoe Sempervivum Opuntia Echinopsis Haworthiopsis Gasteria Conophytum
  Copiapoa Rebutia Parodia Echinocereus Ferocactus Graptopetalum Graptoveria Pachyphytum
  Pachypodium Ariocarpus Lophophora Senecio Sansevieria Adenium Adromischus Cotyledon Rhipsalis
  Turbinicarpus`;

const CACTI = `
  Acanthocalycium Acanthocereus Acharagma Airampoa Aporocactus Armatocereus Arrojadoa Arthrocereus
  Austrocactus Austrocylindropuntia Aylostera Aztekium Bergerocactus Blossfeldia Borzicactus
  Brachycereus Brasilicereus Brasiliopuntia Browningia Calymmanthium Carnegiea Castellanosia
  Cephalocereus Cereus Chamaecereus Cipocereus Cleistocactus Cochemiea Coleocephalocereus Consolea
  Corryocactus Coryphantha Cumarinia Cumulopuntia Cylindropuntia Deamia Denmoza Discocactus
  Disocactus Echinocactus Epiphyllum Epithelantha Eriosyce Escobaria Escontria Espostoa
  Espostoopsis Eulychnia Facheiroa Frailea Geohintonia Grusonia Haageocereus Harrisia Hatiora
  Homalocephala Hylocereus Isolatocereus Jasminocereus Kadenicarpus Kroenleinia Lasiocereus
  Leocereus Lepismium Leptocereus Leuchtenbergia Leucostele Leuenbergeria Lobivia Lophocereus
  Loxanthocereus Maihuenia Maihueniopsis Matucana Melocactus Micranthocereus Mila Miqueliopuntia
  Myrtillocactus Neobuxbaumia Neolloydia Neoraimondia Neowerdermannia Notocactus Nyctocereus
  Obregonia Oreocereus Oroya Ortegocactus Pachycereus Pediocactus Pelecyphora Peniocereus Pereskia
  Pereskiopsis Pfeiffera Pilosocereus Polaskia Praecereus Pseudorhipsalis Pterocactus Punotia
  Pygmaeocereus Quiabentia Rapicactus Rauhocereus Reicheocactus Rhipsalidopsis Samaipaticereus
  Schlumbergera Sclerocactus Selenicereus Setiechinopsis Soehrensia Stenocactus Stenocereus
  Stephanocereus Stetsonia Strombocactus Strophocactus Sulcorebutia Tacinga Tephrocactus
  Thelocactus Trichocereus Uebelmannia Weberbauerocereus Weberocereus Weingartia Xiquexique Yavia
  Yungasocereus`;

const STONECROPS = `
  Aichryson Cremnophila Cremnosedum Dudleya Graptosedum Hylotelephium Jovibarba Lenophyllum
  Meterostachys Monanthes Orostachys Pachyveria Petrosedum Phedimus Prometheum Rhodiola Rosularia
  Sedeveria Semponium Sinocrassula Thompsonella Tylecodon Umbilicus Villadia`;

const MESEMBS = `
  Acrodon Aloinopsis Antegibbaeum Antimima Aptenia Argyroderma Astridia Bergeranthus Bijlia
  Braunsia Carpobrotus Carruanthus Cephalophyllum Cerochlamys Chasmatophyllum Cheiridopsis
  Cleretum Conicosia Corpuscularia Cylindrophyllum Deilanthe Delosperma Didymaotus Dinteranthus
  Diplosoma Disphyma Dracophilus Drosanthemum Ebracteola Erepsia Faucaria Fenestraria Frithia
  Gibbaeum Glottiphyllum Hereroa Jacobsenia Jensenobotrya Jordaaniella Juttadinteria Khadia
  Lampranthus Lapidaria Leipoldtia Machairophyllum Malephora Marlothistella Mesembryanthemum
  Mestoklema Meyerophytum Mitrophyllum Monilaria Muiria Namaquanthus Namibia Nananthus Nelia
  Neohenricia Octopoma Odontophorus Oophytum Orthopterum Oscularia Peersia Pleiospilos Prepodesma
  Psammophora Rabiea Rhinephyllum Rhombophyllum Ruschia Ruschianthus Sceletium Schlechteranthus
  Schwantesia Smicrostigma Stomatium Tanquana Titanopsis Trichodiadema Vanheerdea Vlokia`;

const MONOCOTS = `
  Albuca Aloiampelos Aloidendron Aristaloe Astroloba Beaucarnea Beschorneria Boophone Bowiea
  Brunsvigia Bulbine Callisia Cyanotis Dasylirion Deuterocohnia Dracaena Drimia Drimiopsis Dyckia
  Encholirium Eriospermum Eulophia Furcraea Gasteraloe Gethyllis Gonialoe Haemanthus Hechtia
  Hesperaloe Hesperoyucca Kumara Lachenalia Ledebouria Manfreda Mangave Massonia Nolina Oeceoclades
  Ornithogalum Orthophytum Puya Tillandsia Trachyandra Tradescantia Tulista Xanthorrhoea Yucca`;

const MILKWEEDS = `
  Apteranthes Boucerosia Brachystelma Caralluma Ceropegia Cynanchum Desmidorchis Dischidia Duvalia
  Echidnopsis Edithcolea Fockea Hoodia Hoya Huernia Larryleachia Matelea Orbea Pectinaria
  Petopentia Piaranthus Plumeria Pseudolithos Quaqua Raphionacme Rhytidocaulon Stapelia
  Stapelianthus Stapeliopsis Tavaresia Tridentea Tromotriche Whitesloanea`;

const OTHER_SUCCULENTS = `
  Adansonia Adenia Alluaudia Alluaudiopsis Anacampseros Avonia Baculellum Beiselia Bombax Boswellia
  Brachychiton Brighamia Bursera Calandrinia Caputia Ceiba Cephalopentandra Ceraria Cissus
  Cistanthe Cnidoscolus Coleus Commiphora Corallocarpus Crassothonna Curio Cussonia Cyphostemma
  Decarya Dendrosicyos Didierea Dioscorea Dorstenia Ficus Firmiana Fouquieria Gerrardanthus
  Hydnophytum Ibervillea Ipomoea Jatropha Kedrostis Kleinia Lewisia Momordica Monadenium Monsonia
  Moringa Myrmecodia Neoalsomitra Operculicarya Othonna Oxalis Pachycormus Pedilanthus Pelargonium
  Peperomia Phemeranthus Phyllanthus Pilea Plectranthus Portulaca Portulacaria Pseudobombax
  Pterodiscus Pyrenacantha Sarcocaulon Senna Sesamothamnus Seyrigia Sinningia Stephania Talinum
  Uncarina Welwitschia Xerosicyos Zygosicyos`;

/**
 * Succulent and cactus genera in cultivation, in the order in which they are suggested. Genera
 * that appear only in `GENUS_MOVES` are recognised too.
 */
export const GENERA: readonly string[] = [
  MOST_COMMON_GENERA,
  CACTI,
  STONECROPS,
  MESEMBS,
  MONOCOTS,
  MILKWEEDS,
  OTHER_SUCCULENTS,
].flatMap((genusList) => genusList.trim().split(/\s+/));
