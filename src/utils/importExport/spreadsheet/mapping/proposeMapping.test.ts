import { readTextSheet } from '../files/readTextSheet';
import { assignField, proposeMapping } from './proposeMapping';

function proposeForLines(...lines: string[]) {
  return proposeMapping(readTextSheet(lines.join('\n')));
}

describe('header row', () => {
  it.each([
    ['below title rows', ['Plants,,', 'Updated,2025-01-03,', 'Name,Price,Pot', 'Aloe,3,7'], 2],
    ['below a title that starts with a genus', ['Haworthia list,', 'Name,Pot', 'Haworthia,7'], 1],
    ['below the title of a single column', ['My plants', 'Name', 'Aloe vera'], 1],
    ['in an unsupported language', ['Naam,Prijs', 'Aloe vera,3', 'Agave parryi,9'], 0],
    ['in no row of a column of names', ['Haworthia species', 'Jade plant', 'No name'], null],
    ['in no row when the first plant has a common name', ['Jade,Sill', 'Aloe vera,Patio'], null],
    [
      'in no row when values are header words',
      ['Aeonium,Nursery,Winter', 'Aloe,Shop,Summer'],
      null,
    ],
    [
      'above rows that name more fields',
      ['Plant,Type,Rest', 'Jade,Succulent,Summer', 'Lola,Cultivar,Winter'],
      0,
    ],
    [
      'below a row of column groups',
      ['Plant,,Watering,', 'Name,Pot,Summer,Winter', 'Jade,9,7,30'],
      1,
    ],
    ['below a title as wide as it', ['Kept by,me', 'Plant,Price', 'Jade,3'], 1],
    ['above numbered names', ['Plant,Light', 'Plant 1,Full', 'Plant 2,Low'], 0],
    [
      'in no row when common names have header words beside them',
      ['Jade,Shop,Summer', 'Panda,Nursery,Winter'],
      null,
    ],
    [
      'in no row when one later row has header words',
      ['Jade,Gift,None', 'Panda,Shop,Summer', 'Lola,Swap,None'],
      null,
    ],
    [
      'in no row when a column title is a value of one later row',
      ['Jade,Hybrid,3', 'Panda,Species,4', 'Lola,Hybrid,5'],
      null,
    ],
    [
      'in no row when a column title is a repeated value',
      ['Jade,Species,Hall', 'Lola,Hybrid,Porch', 'Ghost,Hybrid,Hall', 'Panda,Species,Sill'],
      null,
    ],
    ['above a repetition of itself', ['Name,Pot', 'Jade,clay', 'Name,Pot', 'Panda,tin'], 0],
    ['in no row when a value is a plant category', ['Jade,Succulent', 'Pothos,Vine'], null],
  ])('is found %s', (_description, lines, expectedIndex) => {
    expect(proposeForLines(...lines).headerIndex).toBe(expectedIndex);
  });
});

describe('fields', () => {
  it.each([
    'Plant name,Cultivar,Date of purchase,Price paid,Location,Comments',
    'Pflanzenname,Sorte,gekauft am,Kaufpreis in €,Standort,Notizen',
    'Nombre de la planta,Variedad,Fecha de compra,Precio de compra,Ubicación,Observaciones',
    'Nom de la plante,Variété,Date d’achat,Prix d’achat,Emplacement,Remarques',
    'Nome della pianta,Varietà,Data di acquisto,Prezzo,Posizione,Note',
    'Nome da planta,Variedade,Data da compra,Preço (R$),Local,Observações',
    '植物の名前,品種名,購入日,購入価格,置き場所,備考',
    '식물 이름,품종,구입일자,구입 가격,위치,비고',
    '植物名称,品种,购买日期,购买价格,摆放位置,备注',
    '植物名稱,品種,購買日期,購買價格,擺放位置,備註',
  ])('maps %s', (header) => {
    expect(proposeForLines(header, 'Echeveria,Lola,2025-01-03,4,Sill,Pink').fields).toEqual([
      'name',
      'variety',
      'purchaseDate',
      'priceAmount',
      'location',
      'notes',
    ]);
  });

  it.each([
    ['#', '12', 'accessionNumber'],
    ['Acc. No.', '2019.001', 'accessionNumber'],
    ['Field #', 'SB 1234', 'fieldNumber'],
    ['F.N.', 'P 127', 'fieldNumber'],
    ['Collection #', 'SB 1234', 'fieldNumber'],
    ['Collection #', '0012', 'accessionNumber'],
    ['Catalog #', '1.20', 'accessionNumber'],
    ['Origin', 'Mexico', 'locality'],
    ['Origin', 'Nursery', 'source'],
    ['Seller name', 'Mesa', 'seller'],
    ['Where bought', 'Mesa', 'seller'],
    ['summer_watering_frequency', '7', 'intervalSummer'],
    ['lastWateredDate', '2025-01-03', 'lastWateringDate'],
    ['Summer location', 'Patio', 'location'],
    ['€', '4', 'priceAmount'],
    ['Winter min. temp', '5', 'unmapped'],
    ['Waterings per month', '2', 'unmapped'],
    ['Family name', 'Cactaceae', 'unmapped'],
    ['Sale price', '4', 'salePriceAmount'],
    ['Date repotted', '2025-01-03', 'lastRepottingDate'],
    ['Next repotting', '2025-01-03', 'unmapped'],
    ['Water', 'weekly', 'interval'],
    ['Water', 'sparingly', 'unmapped'],
    ['Number of heads', '3', 'unmapped'],
  ])('maps "%s" holding %s to %s', (header, value, expectedField) => {
    expect(proposeForLines(`Plant,${header}`, `Aloe,${value}`).fields).toEqual([
      'name',
      expectedField,
    ]);
  });

  it.each([
    ['Name,Latin name', 'Jade,Crassula ovata', ['commonName', 'name']],
    ['Name,Species', 'Kevin,Crassula ovata', ['commonName', 'name']],
    ['Name,Genus,Species', 'Jade,Crassula,ovata', ['commonName', 'genus', 'species']],
  ])('prefers the botanical name in %s', (header, row, expectedFields) => {
    expect(proposeForLines(header, row).fields).toEqual(expectedFields);
  });

  it.each([
    ['Hualfin, Catamarca', 'locality'],
    ['Greenhouse, Shelf 2', 'location'],
  ])('maps the Location "%s" beside a field number to %s', (value, expectedField) => {
    const { fields } = proposeForLines('Name,Field no,Location', `Lobivia,P 143,"${value}"`);
    expect(fields[2]).toBe(expectedField);
  });

  it.each([
    ['two values', ['Indoor,Jade', 'Indoor,Panda', 'Outdoor,Houseleek']],
    ['a genus', ['Echeveria,Lola', 'Echeveria,Ebony']],
  ])('does not take a column that repeats %s as the name', (_description, lines) => {
    expect(proposeForLines(...lines).fields).toEqual(['unmapped', 'name']);
  });

  it('takes a column that repeats a species as the name', () => {
    expect(proposeForLines('Lithops julii,grey', 'Lithops julii,pink').fields).toEqual([
      'name',
      'unmapped',
    ]);
  });

  it('does not join a seasonal location to the location', () => {
    const { fields } = proposeForLines('Name,Location,Winter location', 'Aloe,Patio,Garage');
    expect(fields).toEqual(['name', 'location', 'unmapped']);
  });

  it('finds genus and species columns without a header', () => {
    const { fields } = proposeForLines('1,Rebutia,heliosa', '2,Rebutia,muscula');
    expect(fields).toEqual(['unmapped', 'genus', 'species']);
  });

  it('finds the name column of a sheet without a header by its genera', () => {
    expect(proposeForLines('Sill,Aloe vera', 'Patio,Agave parryi').fields).toEqual([
      'unmapped',
      'name',
    ]);
  });
});

it('takes an assigned field from the column that had it', () => {
  const mapping = assignField({ headerIndex: 0, fields: ['name', 'notes'] }, 1, 'name');
  expect(mapping.fields).toEqual(['unmapped', 'name']);
});
