function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(wordList.split(/\s+/));
}

/** Ranks below species. A Latin epithet follows them. */
export const BOTANICAL_RANKS = createWordSet(
  'subspecies subsp subs ssp sspp variety varietas var v subvar forma form fma fa fo f',
);

export const CULTIVAR_RANKS = createWordSet('cultivar cv');

/** Words that mark an identification as uncertain or incomplete. */
export const NAME_QUALIFIERS = createWordSet('aff cf sp spp spec species nov hybrid hybride hyb');

/** Growth forms that any species or cultivar can take. */
export const GROWTH_FORMS = createWordSet(`variegata variegatus variegatum variegated cristata
  cristatus cristatum cristate crested crest monstrosa monstrosus monstrosum monstrose monstruosa
  monstruosus 錦 锦 綴化 缀化 금 철화`);

/** Epithets that name unrelated varieties within one genus, so they identify no plant alone. */
export const GENERIC_EPITHETS = createWordSet(`alba albiflora albispina aurea compacta elegans
  glauca grandiflora inermis major minima minor nana nuda nudum rubra truncata viridis`);
