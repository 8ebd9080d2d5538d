import fc from 'fast-check';
import type { MatchType, PlantNameFields } from './matchNames';
import { createNameIndex, findNameMatches } from './nameIndex';

type NameInput = string | Partial<PlantNameFields>;

function createFields(input: NameInput): PlantNameFields {
  const overrides = typeof input === 'string' ? { name: input } : input;
  return { name: '', variety: null, fieldNumber: null, ...overrides };
}

function getMatchType(ownedFields: NameInput, query: NameInput): MatchType {
  const [match] = findNameMatches(
    createNameIndex([createFields(ownedFields)]),
    createFields(query),
  );
  return match?.matchType ?? 'none';
}

const PAIRS_BY_MATCH_TYPE: Record<MatchType, [string, string, string][]> = {
  exact: [
    ['an abbreviated genus', 'Gymnocalycium baldianum', 'gymno baldianum'],
    ['the initial of an unlisted genus', 'Begonia venosa', 'B. venosa'],
    ['an initial that is also a rank', 'Ferocactus glaucescens', 'F. glaucescens'],
    ['an initial that is also a hybrid sign', 'Xerosicyos danguyi', 'X. danguyi'],
    ['a hybrid sign joined to the genus', "×Graptoveria 'Debbie'", 'xGraptoveria Debbie'],
    ['a missing apostrophe', "Crassula 'Morgan’s Beauty'", 'crassula morgans beauty'],
    ['missing spaces', 'アガベ チタノタ 白鯨', 'アガベチタノタ白鯨'],
    ['an author citation', 'Aloe vera (L.) Burm.f.', 'aloe vera'],
    ['an author before a rank', 'Agave parryi Engelm. var. truncata', 'Agave parryi truncata'],
    ['a name of punctuation only', '???', '???'],
    ['an emoji', '🌵', ' 🌵'],
  ],
  synonym: [
    ['two older names of one species', 'Eriocactus leninghausii', 'notocactus leninghausi'],
    ['the endings -er and -ra', 'Haworthiopsis nigra', 'Haworthia niger'],
    ['a moved variety', 'Parodia scopa var. cristata', 'Notocactus scopa f. cristatus'],
    ['a moved cultivar', "Sansevieria 'Moonshine'", 'dracaena moonshine'],
    ['a hybrid under a parent genus', "Graptoveria 'Debbie'", "Echeveria 'Debbie'"],
    ['an abbreviated older genus', 'Curio rowleyanus', 'S. rowleyanus'],
    ['a changed epithet', 'Aloe vera', 'Aloe barbadensis Mill.'],
    ['a changed genus and epithet', 'Kalanchoe delagoensis', 'Bryophyllum tubiflorum'],
  ],
  fuzzy: [
    ['a misspelled older genus', 'Haworthiopsis attenuata', 'hawortia atenuata'],
    ['a misspelled short genus', 'Aloe polyphylla', 'Aleo polyphylla'],
    ['a misspelled unlisted genus', 'Monstera deliciosa', 'Monstrea deliciosa'],
    ['a phonetic spelling', 'Pachyphytum oviferum', 'pakifitum oviferum'],
    ['another ending in one genus', 'Mammillaria plumosa', 'Mammillaria plumosus'],
    ['a misspelled cultivar without quotes', "Echeveria 'Doris Taylor'", 'echeveria doris tailor'],
    ['an abbreviated obsolete genus', 'Kalanchoe daigremontiana', 'B. daigremontianum'],
    ['two abbreviated genera', 'C. rowleyanus', 'S. rowleyanus'],
    ['two cultivars without quotes', 'agave titanota black and blue', 'agave titanota white ice'],
    ['a moved species with a cultivar', "Haworthiopsis fasciata 'Big Band'", 'Haworthia fasciata'],
    ['a cultivar without its species', "Aeonium arboreum 'Zwartkop'", 'aeonium zwartkop'],
    ['a cultivar without its genus', "Echeveria 'Perle von Nürnberg'", 'perle von nurnberg'],
    ['a Japanese cultivar alone', 'アガベ チタノタ 白鯨', '白鯨'],
    ['a field number without its species', 'Lithops aucampiae C046', 'Lithops C46'],
    ['a growth form of a cultivar', "Echeveria 'Blue Bird'", 'echeveria blue bird variegata'],
    ['an uncertain identification', 'Mammillaria aff. plumosa', 'Mammillaria plumosa'],
    ['a botanical name after a common one', 'Jade plant (Crassula ovata)', 'Crassula ovata'],
    ['an older genus in parentheses', 'Parodia (Notocactus) magnifica', 'Parodia magnifica'],
    ['a cultivar that starts with a title', 'Sedum spurium Dr. John Creech', 'Sedum spurium'],
  ],
  none: [
    ['cultivars that share a word', 'echeveria black prince', 'echeveria black knight'],
    ['cultivars that share a Latin word', "Echeveria 'Luna Rose'", "Echeveria 'Luna Blue'"],
    ['a species that did not move', 'Aloe striata', 'Gonialoe striata'],
    ['genera related only through a third', 'Gonialoe variegata', 'Aristaloe variegata'],
    ['genera split from one older genus', 'Ferocactus gracilis', 'Parodia gracilis'],
    ['the initial of another genus', 'Mammillaria elegans', 'E. elegans'],
    ['contrasting roots', 'Crassula grandiflora', 'Crassula grandifolia'],
    ['short roots with a common suffix', 'Echeveria erubescens', 'Echeveria pubescens'],
    ['a generic variety as a species', 'Haworthia cooperi var. truncata', 'Haworthia truncata'],
    ['one variety of two species', 'Lithops lesliei green form', 'Lithops hallii green form'],
    ['two numbers of one collector', 'Gymnocalycium sp. LB 2178', 'Gymnocalycium sp. LB 2179'],
    ['numbered names', 'Plant 1000', 'Plant 1001'],
    ['a genus alone', 'Echeveria elegans', 'Echeveria'],
    ['unidentified plants of one genus', 'Echeveria sp.', 'Echeveria hybrid'],
    ['similar common names', 'String of pearls', 'String of hearts'],
    ['two Japanese cultivars', 'ハオルチア 玉露', 'ハオルチア 玉扇'],
    ['blank names', ' ', ' '],
  ],
};

describe.each(Object.entries(PAIRS_BY_MATCH_TYPE))('match type %s', (matchType, pairs) => {
  it.each(pairs)('is returned in both directions for %s', (_description, first, second) => {
    expect([getMatchType(first, second), getMatchType(second, first)]).toEqual([
      matchType,
      matchType,
    ]);
  });
});

describe('the fieldNumber field', () => {
  const ownedFields = { name: 'Lithops aucampiae', fieldNumber: 'C046' };

  it('equals the same number in the name', () => {
    expect(getMatchType(ownedFields, 'Lithops aucampiae C 46')).toBe('exact');
  });

  it('makes the match fuzzy if the numbers differ', () => {
    expect(getMatchType(ownedFields, { ...ownedFields, fieldNumber: 'C173' })).toBe('fuzzy');
  });

  it('is ignored if the query states no number', () => {
    expect(getMatchType(ownedFields, 'Lithops aucampiae')).toBe('exact');
  });

  it('counts once if the name repeats it', () => {
    expect(getMatchType(ownedFields, { ...ownedFields, name: 'Lithops aucampiae C46' })).toBe(
      'exact',
    );
  });
});

describe('findNameMatches', () => {
  it('orders exact matches, synonyms, misspellings, then other cultivars', () => {
    const names = [
      "Haworthia fasciata 'Big Band'",
      'Haworthia fasiata',
      'Haworthiopsis fasciata',
      'Haworthia fasciata',
    ];

    const matches = findNameMatches(
      createNameIndex(names.map(createFields)),
      createFields('haworthia fasciata'),
    );

    expect(matches.map((match) => match.entryIndex)).toEqual([3, 2, 1, 0]);
  });

  it('returns each of several entries with one name', () => {
    const fields = createFields('Aloe vera');

    expect(findNameMatches(createNameIndex([fields, fields]), fields)).toEqual([
      { entryIndex: 0, matchType: 'exact' },
      { entryIndex: 1, matchType: 'exact' },
    ]);
  });

  it('returns none for very long texts with a common prefix', () => {
    const text = 'Aloe vera '.repeat(10_000);

    expect(getMatchType(`${text}alpha`, `${text}omega`)).toBe('none');
  });

  it('matches any text exactly, however it is split between name and variety', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(text, text, (suffix, variety) => {
        const name = `a${suffix}`;
        expect(getMatchType({ name, variety }, `${name} ${variety}`)).toBe('exact');
      }),
    );
  });

  it('ignores the case of any ASCII name', () => {
    fc.assert(
      fc.property(
        fc.string().filter((name) => name.trim() !== ''),
        (name) => {
          expect(getMatchType(name, name.toUpperCase())).toBe('exact');
        },
      ),
    );
  });
});
