import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createSearchIndex } from '../search/plantSearch';
import { matchFileName } from './matchFileName';

const plants = Object.entries({
  lola: { name: 'Echeveria', variety: '‘Lola’', accessionNumber: '17' },
  secondLola: { name: 'Echeveria', variety: '‘Lola’', accessionNumber: '40' },
  elegans: { name: 'Echeveria elegans', accessionNumber: '2' },
  lesliei: { name: 'Lithops lesliei', accessionNumber: '2024-005', fieldNumber: 'C 036' },
  albinica: { name: 'Lithops lesliei', variety: '‘Albinica’', accessionNumber: '100' },
  fasciata: { name: 'Haworthiopsis fasciata', accessionNumber: 'E17' },
  hakugei: { name: 'アガベ', variety: '白鯨', accessionNumber: '2024' },
  pearls: { name: 'String of pearls', accessionNumber: '2023-11' },
}).map(([id, fields]) => createPlantFixture({ id, ...fields }));
const index = createSearchIndex(plants);

function listMatchIds(fileName) {
  return matchFileName(index, plants, fileName).map(({ id }) => id);
}

it.each([
  ['Echeveria elegans.jpg', ['elegans']],
  ['echeveria_elegans_flowering_2024-05-17.JPEG', ['elegans']],
  ['EcheveriaElegans.heic', ['elegans']],
  ['IMG_0017 E. elegans (2).jpg', ['elegans']],
  ['new pot for echeveria elegans.jpg', ['elegans']],
  ['lesliei.jpg', ['lesliei', 'albinica']],
  ['echevaria elegens.jpg', ['elegans']],
  ['Haworthia fasciata.jpg', ['fasciata']],
  ['Lithops lesliei.jpg', ['lesliei']],
  ['lithops-lesliei-albinica.jpg', ['albinica']],
  ['Lithops May.jpg', ['lesliei', 'albinica']],
  ['lola in flower.png', ['lola', 'secondLola']],
  ['白鯨2024年5月17日.jpg', ['hakugei']],
  ['string_of_pearls.jpg', ['pearls']],
  ['Lithops lesliei and Echeveria elegans.jpg', ['lesliei', 'elegans']],
])('finds the name in %s', (fileName, expectedIds) => {
  expect(listMatchIds(fileName)).toEqual(expectedIds);
});

it.each([
  ['17.jpg', ['lola']],
  ['017_2.jpg', ['lola']],
  ['17 in flower 2024-05-02.jpg', ['lola']],
  ['17_2024-05-02.jpg', ['lola']],
  ['Repotted No. 17.jpg', ['lola']],
  ['20240502 #17.jpg', ['lola']],
  ['2024-005 spring.jpg', ['lesliei']],
  ['2023-11.jpg', ['pearls']],
  ['flower C036.jpg', ['lesliei']],
  ['E17.jpg', ['fasciata']],
])('finds the number in %s', (fileName, expectedIds) => {
  expect(listMatchIds(fileName)).toEqual(expectedIds);
});

it('tells plants of one name apart by the number after it', () => {
  expect(listMatchIds('Echeveria Lola 40.jpg')).toEqual(['secondLola']);
});

it('takes another number after a name for a counter', () => {
  expect(listMatchIds('Haworthiopsis fasciata 2.jpg')).toEqual(['fasciata']);
});

it.each([
  'IMG_0017.JPG',
  'IMG_E0017.HEIC',
  'DSC00017.jpg',
  '_DSC0017.jpg',
  'DSCF0017.jpg',
  'P1000017.jpg',
  '100_0017.jpg',
  'PXL_20240517_170217040.jpg',
  'IMG-20240517-WA0017.jpg',
  '20240517_000017.jpg',
  '2024-05-17 17.02.40.jpg',
  '17.05.2024.jpg',
  '17-05-24.jpg',
  '17 May 2024.jpg',
  '17. März 2024.jpg',
  '2024-05 balcony.jpg',
  '2024 balcony.jpg',
  'Screenshot 2024-05-17 at 17.02.40.png',
  'Photo 17.jpg',
  'image (17).jpg',
  '17AB34CD-0E17-4C36-8A17-17E17C036B40.jpg',
  '1000000017.jpg',
  'Agave elegans.jpg',
  '.jpg',
])('finds no plant in %s', (fileName) => {
  expect(listMatchIds(fileName)).toEqual([]);
});
