import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { determineOwnership, MATCH_GROUPS } from './ownership';
import { createPlantSearch, createSearchIndex } from './plantSearch';

/** Returns the status for a collection of one plant, and the group that lists the plant. */
function checkOwnership(fields, query: string) {
  const plant = createPlantFixture(typeof fields === 'string' ? { name: fields } : fields);
  const searchPlants = createPlantSearch(createSearchIndex([plant]));
  const { ownershipStatus, matchesByGroup } = determineOwnership(
    searchPlants(query).map(({ matchType }) => ({ plant, matchType })),
  );
  return [ownershipStatus, MATCH_GROUPS.find((group) => matchesByGroup[group].length > 0) ?? null];
}

describe('determineOwnership', () => {
  it.each([
    ['Euphorbia ferox', 'A. ferox'],
    ['Euphorbia ferox', 'a ferox'],
    ['Euphorbia ferox', 'A.ferox'],
    ['Euphorbia ferox var. alba', 'A. ferox'],
    [{ name: 'Euphorbia ferox', notes: 'A gift' }, 'A. ferox'],
    ["Gasteraloe 'Primavera'", 'Aloe vera'],
    ['Crassula obovata', 'Crassula ovata'],
    ['String of pearls', 'Spring'],
    ['Aloe vera', '.'],
  ])('returns notOwned and no plant for %j and "%s"', (fields, query) => {
    expect(checkOwnership(fields, query)).toEqual(['notOwned', null]);
  });

  it.each([
    [{ notes: 'Swapped for an Aloe ferox' }, 'Aloe ferox'],
    [{ notes: 'Next to the string of pearls' }, 'String of pearls'],
    [{ name: 'Aloe vera', notes: 'Sold as ferox' }, 'Aloe ferox'],
    [{ status: 'given_away', statusReason: 'For an Aloe ferox' }, 'Aloe ferox'],
  ])('returns notOwned for a name in the free text of %j', (fields, query) => {
    expect(checkOwnership(fields, query)).toEqual(['notOwned', 'otherFields']);
  });

  it('lists active plants before former ones under otherFields', () => {
    const deadMatch = { plant: createPlantFixture({ status: 'dead' }), matchType: 'note' };
    const activeMatch = { plant: createPlantFixture(), matchType: 'detail' };

    const { matchesByGroup } = determineOwnership([deadMatch, activeMatch]);

    expect(matchesByGroup.otherFields).toEqual([activeMatch, deadMatch]);
  });

  it('returns detail for a location', () => {
    expect(checkOwnership({ location: 'Balcony' }, 'balcony')).toEqual(['detail', 'otherFields']);
  });

  it.each([
    [{ status: 'sold', statusReason: 'Cactus club' }, 'club'],
    [{ status: 'sold', statusReason: 'Spring fair, stall 14' }, 'stall spring'],
    [{ status: 'given_away', statusReason: 'Neighbour' }, 'neighbour'],
    [{ status: 'dead', statusReason: 'Frost', notes: 'Keep free of frost' }, 'frost'],
  ])('returns detail for the status reason of %j and "%s"', (fields, query) => {
    expect(checkOwnership(fields, query)).toEqual(['detail', 'otherFields']);
  });

  it.each([
    [{ accessionNumber: '5' }, 'No. 5'],
    [{ accessionNumber: '005' }, '#5'],
    [{ accessionNumber: 'N-12' }, 'n12'],
    [{ accessionNumber: '2027-004' }, '2027/4'],
    [{ name: 'Lithops lesliei', fieldNumber: 'C036' }, 'C 036'],
    [{ name: 'Lithops lesliei', fieldNumber: 'C 036' }, 'c36'],
    [{ name: 'Conophytum pageae', fieldNumber: 'EVJA 1250a' }, 'EVJA 1250a'],
    ['Gymnocalycium sp. LB 2178', 'LB2178'],
  ])('returns number for %j and "%s"', (fields, query) => {
    expect(checkOwnership(fields, query)).toEqual(['number', 'owned']);
  });

  it('returns notOwned for another number of the same collector', () => {
    expect(checkOwnership({ fieldNumber: 'C 036' }, 'C 037')).toEqual(['notOwned', null]);
  });

  it('returns ownedBefore for the number of a dead plant', () => {
    const fields = { accessionNumber: '5', status: 'dead' };

    expect(checkOwnership(fields, 'No. 5')).toEqual(['ownedBefore', 'former']);
  });

  it.each([
    ['Mammillaria plumosa', 'Mammillaria'],
    ['Mammillaria plumosa', 'Mamillaria'],
    ['Mamillaria plumosa', 'Mammillaria'],
    ['Gymnocalycium baldianum', 'gimnocalicium'],
    ['Jade (Crassula ovata)', 'Crasula'],
  ])('returns genus for "%s" and "%s"', (name, query) => {
    expect(checkOwnership(name, query)).toEqual(['genus', 'owned']);
  });

  it('does not read the start of one genus as a misspelling of another', () => {
    expect(checkOwnership('Haworthia cooperi', 'Haworthio')).toEqual(['notOwned', null]);
  });

  it.each([
    ['Dracaena trifasciata', 'S. trifasciata'],
    ['S. trifasciata', 'Dracaena trifasciata'],
    ['Dracaena angolensis', 'S. cylindrica'],
  ])('returns probablyOwned for "%s" and "%s", as for the full genus', (name, query) => {
    expect(checkOwnership(name, query)).toEqual(['probablyOwned', 'owned']);
  });

  it.each([
    ['Haworthia cooperi', 'haw'],
    ['Haworthia cooperi', 'H. coo'],
    ["Echeveria 'Lola'", 'Lola'],
    ["× Graptoveria 'Debbie'", 'G. Deb'],
    ['Sedum spurium Dr. John Creech', 'Dr. John'],
    ['アガベチタノタ白鯨', 'アガベ 白'],
  ])('returns partialName for "%s" and "%s"', (name, query) => {
    expect(checkOwnership(name, query)).toEqual(['partialName', 'owned']);
  });
});
