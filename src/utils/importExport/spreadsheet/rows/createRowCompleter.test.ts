import { importLines, importNames } from '../../../../../test/fixtures/spreadsheetFixtures';

describe('a genus column', () => {
  it.each(['', '-', '〃'])('continues the genus above for the cell %j', async (genusCell) => {
    const names = await importNames('Genus,Species', 'Aloe,vera', `${genusCell},ferox`);
    expect(names).toEqual(['Aloe vera', 'Aloe ferox']);
  });

  it('adds no plant for a genus above its species', async () => {
    const names = await importNames('Genus,Species', 'REBUTIA,', ',heliosa', ',Carnival');
    expect(names).toEqual(['Rebutia heliosa', 'Rebutia Carnival']);
  });

  it.each(['Genus,Species', ',Total'])('continues the genus past the row %s', async (row) => {
    const names = await importNames('Genus,Species', 'Aloe,', ',vera', row, ',ferox');
    expect(names).toEqual(['Aloe vera', 'Aloe ferox']);
  });

  it('joins the genus to an epithet with a variety under Name', async () => {
    const names = await importNames('Genus,Name', 'Rebutia,', ',heliosa v. teresae');
    expect(names).toEqual(['Rebutia heliosa v. teresae']);
  });

  it('continues the species above a subspecies', async () => {
    const names = await importNames('Genus,Species,Ssp', 'Rebutia,heliosa,', ',,ssp. teresae');
    expect(names).toEqual(['Rebutia heliosa', 'Rebutia heliosa ssp. teresae']);
  });
});

describe('a name column', () => {
  it.each([
    ['plumosa SB 1834', 'Mammillaria plumosa SB 1834'],
    ['vetula ssp. gracilis', 'Mammillaria vetula ssp. gracilis'],
    ['M. herrerae', 'Mammillaria herrerae'],
    ["'Arizona Snowcap'", "Mammillaria 'Arizona Snowcap'"],
  ])('joins a genus heading to %s', async (cell, expectedName) => {
    expect(await importNames('Name', 'MAMMILLARIA', cell)).toEqual([expectedName]);
  });

  it.each(['ferox', 'lola'])('does not give "%s" the genus of the plant above', async (name) => {
    expect(await importNames('Name', 'Aloe vera', name)).toEqual(['Aloe vera', name]);
  });

  it('expands an abbreviation of the genus above', async () => {
    expect(await importNames('Name', 'Aloe vera', 'A. ferox')).toEqual(['Aloe vera', 'Aloe ferox']);
  });

  it('continues a heading past a full name of its genus', async () => {
    const names = await importNames('Name', 'Aloe', 'vera', 'Aloe ferox', 'juvenna');
    expect(names).toEqual(['Aloe vera', 'Aloe ferox', 'Aloe juvenna']);
  });

  it.each([
    'zebra plant',
    'panda cactus',
    'sedum burrito',
    'x Graptoveria',
    'Aloe vera',
    'E. obesa',
  ])('keeps a genus above "%s" as a plant', async (name) => {
    expect(await importNames('Name', 'Aloe', name)).toEqual(['Aloe', name]);
  });

  it('continues no genus in a list typed in lower case', async () => {
    expect(await importNames('Name', 'aloe vera', 'pothos')).toEqual(['aloe vera', 'pothos']);
  });

  it('does not continue a genus past an unknown genus', async () => {
    const names = await importNames('Name', 'Rebutia', 'heliosa', 'MEDIOLOBIVIA', 'pygmaea');
    expect(names).toEqual(['Rebutia heliosa', 'Mediolobivia pygmaea']);
  });

  it('keeps a one-word cultivar among epithets as a plant', async () => {
    const names = await importNames('Name', 'ECHEVERIA', 'agavoides', 'Lola', 'elegans');
    expect(names).toEqual(['Echeveria agavoides', 'Lola', 'elegans']);
  });

  it('takes the genus from a heading in the first column', async () => {
    const names = await importNames('No.,Name', 'REBUTIA,', '1,heliosa', 'Aloe,', '2,vera');
    expect(names).toEqual(['Rebutia heliosa', 'Aloe vera']);
  });

  it('does not continue a genus past another heading in the first column', async () => {
    const names = await importNames('No.,Name', 'REBUTIA,', '1,heliosa', 'Others,', '2,lola');
    expect(names).toEqual(['Rebutia heliosa', 'lola']);
  });

  it('adds no plant for a family heading', async () => {
    expect(await importNames('Name', 'Crassulaceae', 'Sedum')).toEqual(['Sedum']);
  });
});

it('repeats the cell above a ditto mark in any column', async () => {
  const { plants } = await importLines('Name,Locality', 'Rebutia,Tarija', 'Lobivia,""""');
  expect(plants[1].locality).toBe('Tarija');
});
