/** The drawing closest to the most grown species of each genus. Model-written. */
export const GENERA_BY_GROWTH_FORM = {
  caudex: `
    Adansonia Adenia Adenium Avonia Beaucarnea Beiselia Bombax Boophone Boswellia Bowiea
    Brachychiton Brachystelma Brighamia Bursera Ceiba Cephalopentandra Cnidoscolus Commiphora
    Corallocarpus Cussonia Cyphostemma Dendrosicyos Dioscorea Dorstenia Eriospermum Ficus Firmiana
    Fockea Fouquieria Gerrardanthus Hydnophytum Ibervillea Ipomoea Jatropha Kedrostis Matelea
    Mestoklema Momordica Monsonia Moringa Myrmecodia Neoalsomitra Operculicarya Othonna
    Pachycormus Pachypodium Pelargonium Petopentia Phyllanthus Pseudobombax Pterodiscus
    Pyrenacantha Raphionacme Sarcocaulon Senna Sesamothamnus Sinningia Stephania Talinum Tylecodon
    Uncarina Zygosicyos`,
  columnar: `
    Acanthocereus Alluaudia Apteranthes Armatocereus Arrojadoa Arthrocereus Austrocactus
    Baculellum Bergerocactus Borzicactus Boucerosia Brachycereus Brasilicereus Browningia
    Calymmanthium Caralluma Carnegiea Castellanosia Cephalocereus Cereus Chamaecereus Cipocereus
    Cleistocactus Coleocephalocereus Corryocactus Desmidorchis Didierea Duvalia Echidnopsis
    Echinocereus Edithcolea Escontria Espostoa Espostoopsis Eulychnia Euphorbia Facheiroa
    Haageocereus Harrisia Hoodia Huernia Isolatocereus Jasminocereus Lasiocereus Leocereus
    Leptocereus Leucostele Lophocereus Loxanthocereus Micranthocereus Mila Monadenium
    Myrtillocactus Neobuxbaumia Neoraimondia Nyctocereus Orbea Oreocereus Pachycereus Pectinaria
    Peniocereus Piaranthus Pilosocereus Polaskia Praecereus Pygmaeocereus Quaqua Rauhocereus
    Rhytidocaulon Samaipaticereus Setiechinopsis Seyrigia Soehrensia Stapelia Stapelianthus
    Stapeliopsis Stenocereus Stephanocereus Stetsonia Tavaresia Trichocereus Tridentea Tromotriche
    Weberbauerocereus Xiquexique Yungasocereus`,
  globular: `
    Acanthocalycium Acharagma Ariocarpus Astrophytum Aylostera Aztekium Blossfeldia Cochemiea
    Copiapoa Coryphantha Cumarinia Denmoza Discocactus Echinocactus Echinopsis Epithelantha
    Eriosyce Escobaria Ferocactus Frailea Geohintonia Gymnocalycium Homalocephala Kadenicarpus
    Kroenleinia Larryleachia Lobivia Lophophora Mammillaria Matucana Melocactus Neolloydia
    Neowerdermannia Notocactus Obregonia Oroya Ortegocactus Parodia Pediocactus Pelecyphora
    Pseudolithos Rapicactus Rebutia Reicheocactus Sclerocactus Stenocactus Strombocactus
    Sulcorebutia Thelocactus Turbinicarpus Uebelmannia Weingartia Whitesloanea Yavia`,
  mesemb: `
    Acrodon Aloinopsis Antegibbaeum Antimima Argyroderma Astridia Bergeranthus Bijlia Braunsia
    Carruanthus Cephalophyllum Cerochlamys Chasmatophyllum Cheiridopsis Cleretum Conicosia
    Conophytum Corpuscularia Cylindrophyllum Deilanthe Didymaotus Dinteranthus Diplosoma
    Dracophilus Ebracteola Faucaria Fenestraria Frithia Gibbaeum Glottiphyllum Hereroa Jacobsenia
    Jensenobotrya Jordaaniella Juttadinteria Khadia Lapidaria Lithops Machairophyllum
    Marlothistella Mesembryanthemum Meyerophytum Mitrophyllum Monilaria Muiria Namaquanthus
    Namibia Nananthus Nelia Neohenricia Octopoma Odontophorus Oophytum Orthopterum Peersia
    Pleiospilos Prepodesma Psammophora Rabiea Rhinephyllum Rhombophyllum Ruschianthus
    Schlechteranthus Schwantesia Stomatium Tanquana Titanopsis Vanheerdea Vlokia`,
  pad: `
    Airampoa Austrocylindropuntia Brasiliopuntia Consolea Cumulopuntia Cylindropuntia Grusonia
    Maihuenia Maihueniopsis Miqueliopuntia Opuntia Pterocactus Punotia Tacinga Tephrocactus`,
  rosette: `
    Aeonium Anacampseros Calandrinia Cistanthe Cremnophila Cremnosedum Dudleya Echeveria
    Graptopetalum Graptosedum Graptoveria Jovibarba Lewisia Massonia Meterostachys Monanthes
    Orostachys Pachyphytum Pachyveria Prometheum Rosularia Sedeveria Sempervivum Semponium
    Sinocrassula Thompsonella Umbilicus`,
  shrub: `
    Adromischus Aichryson Alluaudiopsis Caputia Ceraria Coleus Cotyledon Crassula Decarya
    Drosanthemum Erepsia Hylotelephium Kalanchoe Kleinia Lampranthus Leipoldtia Lenophyllum
    Leuenbergeria Oscularia Oxalis Pedilanthus Peperomia Pereskia Pereskiopsis Petrosedum Phedimus
    Phemeranthus Pilea Plectranthus Plumeria Portulaca Portulacaria Quiabentia Rhodiola Ruschia
    Sedum Smicrostigma Trichodiadema Villadia`,
  spiky: `
    Agave Albuca Aloe Aloiampelos Aloidendron Aristaloe Astroloba Beschorneria Brunsvigia Bulbine
    Dasylirion Deuterocohnia Dracaena Drimia Drimiopsis Dyckia Encholirium Eulophia Furcraea
    Gasteraloe Gasteria Gethyllis Gonialoe Haemanthus Haworthia Haworthiopsis Hechtia Hesperaloe
    Hesperoyucca Kumara Lachenalia Ledebouria Leuchtenbergia Manfreda Mangave Nolina Oeceoclades
    Ornithogalum Orthophytum Puya Sansevieria Tillandsia Trachyandra Tulista Welwitschia
    Xanthorrhoea Yucca`,
  trailing: `
    Aporocactus Aptenia Callisia Carpobrotus Ceropegia Cissus Crassothonna Curio Cyanotis
    Cynanchum Deamia Delosperma Dischidia Disocactus Disphyma Epiphyllum Hatiora Hoya Hylocereus
    Lepismium Malephora Pfeiffera Pseudorhipsalis Rhipsalidopsis Rhipsalis Sceletium Schlumbergera
    Selenicereus Senecio Strophocactus Tradescantia Weberocereus Xerosicyos`,
};
