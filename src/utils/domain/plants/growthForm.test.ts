import { GENERA } from '../../../constants/names/genera';
import { GENERA_BY_GROWTH_FORM } from '../../../constants/names/growthForms';
import { KNOWN_GENERA } from '../names/genus';
import { getGrowthForm } from './growthForm';

it.each([
  ['Adenium arabicum', 'caudex'],
  ['Espostoa lanata', 'columnar'],
  ['mammillaria hahniana', 'globular'],
  ['Lithops', 'mesemb'],
  ['Opuntia microdasys', 'pad'],
  ["× Graptoveria 'Debbie'", 'rosette'],
  ['Crassula ovata', 'shrub'],
  ['Agave titanota', 'spiky'],
  ['Curio rowleyanus', 'trailing'],
  ['Neoporteria villosa', 'globular'],
  ['Unknown cutting', 'seedling'],
  ['', 'seedling'],
])('returns the growth form of "%s"', (name, expectedForm) => {
  expect(getGrowthForm(name)).toBe(expectedForm);
});

it('has a growth form for every known genus', () => {
  expect(KNOWN_GENERA.filter((genus) => getGrowthForm(genus) === 'seedling')).toEqual([]);
});

it('lists each current genus once', () => {
  const listedGenera = Object.values(GENERA_BY_GROWTH_FORM).join(' ').trim().split(/\s+/);

  expect(listedGenera.sort()).toEqual([...GENERA].sort());
});
