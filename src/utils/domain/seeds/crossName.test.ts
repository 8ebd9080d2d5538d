import fc from 'fast-check';
import { formatBotanicalName } from '../names/formatBotanicalName';
import { getGenusName } from '../names/getGenusName';
import { createNameIndex, findNameMatches } from '../names/nameIndex';
import { plantFieldsSchema } from '../validation';
import { createCrossName } from './crossName';

/** `text` is a name, or a name and a variety separated by a slash. */
function parseParent(text) {
  if (text === null) return null;
  const [name, variety = null] = text.split('/');
  return { name, variety };
}

/** Returns the name of the cross with each italic segment between asterisks. */
function formatMarkup(seedText, pollenText) {
  const name = createCrossName(parseParent(seedText), parseParent(pollenText));
  return formatBotanicalName({ name, variety: null })
    .map(({ text, isItalic }) => (isItalic ? `*${text}*` : text))
    .join('');
}

it.each([
  ['Echeveria pulidonis', 'Echeveria elegans', '*Echeveria pulidonis* × *elegans*'],
  ['Echeveria laui', 'echeveria  colorata', '*Echeveria laui* × *colorata*'],
  ['Echeveria laui', 'Echeveria/Lola', '*Echeveria laui* × ‘Lola’'],
  ["Echeveria/'Lola'", 'Echeveria laui', '*Echeveria* ‘Lola’ × *laui*'],
])('writes the shared genus of %s and %s once', (seedText, pollenText, expectedMarkup) => {
  expect(formatMarkup(seedText, pollenText)).toBe(expectedMarkup);
});

it.each([
  ['Echeveria/Lola', 'Pachyphytum oviferum', '*Echeveria* ‘Lola’ × *Pachyphytum oviferum*'],
  ['Echeveria laui', 'Echeveria', '*Echeveria laui* × *Echeveria*'],
  ['Echeveria laui', '× Graptoveria/Debbie', '*Echeveria laui* × *Graptoveria* ‘Debbie’'],
  ['Red cactus', 'Red aloe', 'Red cactus × Red aloe'],
  ['兜丸', '鸞鳳玉', '兜丸 × 鸞鳳玉'],
])('writes both names of %s and %s', (seedText, pollenText, expectedMarkup) => {
  expect(formatMarkup(seedText, pollenText)).toBe(expectedMarkup);
});

it('keeps the name of a species that was selfed', () => {
  expect(formatMarkup('Lithops lesliei', 'Lithops lesliei')).toBe('*Lithops lesliei*');
});

it('does not give seedlings the name of a cultivar that was selfed', () => {
  expect(formatMarkup('Echeveria/Lola', 'Echeveria/Lola')).toBe('*Echeveria* ‘Lola’ × ‘Lola’');
});

it('marks open pollination with a question mark', () => {
  expect(formatMarkup('Echeveria laui', null)).toBe('*Echeveria laui* × ?');
});

it('does not count an open-pollinated seedling as the species of its seed parent', () => {
  const species = { name: 'Echeveria laui', variety: null, fieldNumber: null };
  const index = createNameIndex([{ ...species, name: createCrossName(species, null) }]);

  expect(findNameMatches(index, species)).toMatchObject([{ matchType: 'fuzzy' }]);
});

it.each([
  ['Echeveria laui × elegans', 'Echeveria cante', '*Echeveria* (*laui* × *elegans*) × *cante*'],
  ['Aloe vera', 'Aloe ferox x humilis', '*Aloe vera* × (*ferox* x *humilis*)'],
  ['Aloe vera × ferox', 'Gasteria glomerata', '(*Aloe vera* × *ferox*) × *Gasteria glomerata*'],
  ['Aloe (vera × ferox) × humilis', null, '(*Aloe* (*vera* × *ferox*) × *humilis*) × ?'],
])('puts a hybrid parent of %s and %s in parentheses', (seedText, pollenText, expectedMarkup) => {
  expect(formatMarkup(seedText, pollenText)).toBe(expectedMarkup);
});

it('keeps the genus of a name that starts with a parenthesis', () => {
  expect(getGenusName(createCrossName(parseParent('Aloe vera × ferox'), null))).toBe('Aloe');
});

it('drops long varieties when the name would exceed 80 code points', () => {
  expect(
    formatMarkup(
      'Gymnocalycium mihanovichii/var. friedrichii f. variegata',
      'Echinocereus rigidissimus/subsp. rubispinus',
    ),
  ).toBe('*Gymnocalycium mihanovichii* × *Echinocereus rigidissimus*');
});

it('returns a valid plant name for any parents', () => {
  const nameSchema = plantFieldsSchema.shape.name;
  const word = fc.oneof(fc.constantFrom('Aloe', '×', "'A'", '🌵'.repeat(30)), fc.string());
  const text = fc.array(word).map((words) => words.join(' '));
  const parent = fc.record({
    name: text.filter((name) => nameSchema.safeParse(name).success),
    variety: fc.option(text),
  });

  fc.assert(
    fc.property(parent, fc.option(parent), (seedParent, pollenParent) => {
      expect(nameSchema.safeParse(createCrossName(seedParent, pollenParent)).success).toBe(true);
    }),
  );
});
