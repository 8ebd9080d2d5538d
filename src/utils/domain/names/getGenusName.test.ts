import { getGenusName } from './getGenusName';

describe('getGenusName', () => {
  it.each([
    ['Echeveria elegans', 'Echeveria'],
    ['Lithops', 'Lithops'],
    ['haworthia cooperi', 'Haworthia'],
    ['ALOË VERA', 'Aloe'],
    ["×Graptoveria 'Debbie'", 'Graptoveria'],
    ['xGraptoveria Debbie', 'Graptoveria'],
    ['Eriocactus leninghausii', 'Eriocactus'],
    ['Jade (Crassula ovata)', 'Crassula'],
    ['Aloe vera x Gasteria batesiana', 'Aloe'],
  ])('returns the genus of "%s"', (name, expectedGenus) => {
    expect(getGenusName(name)).toBe(expectedGenus);
  });

  it.each(['E. lola', "E. 'Mila'", 'String of pearls', 'Mamillaria gracilis', '白鯨', '?', ''])(
    'returns null for "%s"',
    (name) => {
      expect(getGenusName(name)).toBeNull();
    },
  );
});
