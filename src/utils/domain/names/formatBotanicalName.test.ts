import fc from 'fast-check';

import { formatBotanicalName } from './formatBotanicalName';

/** Returns the name with each italic segment between asterisks. */
function formatMarkup(name: string, variety: string | null = null): string {
  return formatBotanicalName({ name, variety })
    .map(({ text, isItalic }) => (isItalic ? `*${text}*` : text))
    .join('');
}

describe('formatBotanicalName', () => {
  it.each([
    '*Lithops salicola*',
    '*lithops salicola*',
    '*Sedum burrito*',
    '*Crassula Ovata* Gollum',
    '*Echeveria* Lola',
    '*Haworthia cooperi* var. *truncata*',
    '*Haworthia cooperi* var.*truncata*',
    '*Haworthia cooperi truncata*',
    '*Copiapoa cinerea* subsp. *columna-alba*',
    '× *Graptoveria* ‘Debbie’',
    'x*Graptoveria* Debbie',
    '*Echeveria laui* × *lindsayana*',
    '*Echeveria laui* x *E. colorata*',
    '*Echeveria* cv. lola',
    '*echeveria* black prince',
    '*Echeveria* Perle von Nürnberg',
    '*Gymnocalycium* sp. LB 2178',
    '*Lithops aucampiae* C046',
    '*Aloe vera* (L.) Burm.f.',
    '*Aloe vera* from grandma',
    '*Agave titanota* 白鯨',
    'Mamillaria plumosa',
    'アガベ チタノタ',
  ])('formats %s', (markup) => {
    expect(formatMarkup(markup.replaceAll('*', ''))).toBe(markup);
  });

  it.each([
    ["Crassula 'Morgan's Beauty'", "*Crassula* ‘Morgan's Beauty’"],
    ['Echeveria "lola"', '*Echeveria* ‘lola’'],
    ["Echeveria 'A' x 'B'", '*Echeveria* ‘A’ x ‘B’'],
    ["Grandma's cactus", "Grandma's cactus"],
  ])('converts only the cultivar quotes of %s to typographic quotes', (name, expectedMarkup) => {
    expect(formatMarkup(name)).toBe(expectedMarkup);
  });

  it.each([
    ['White Ice', '*Agave titanota* ‘White Ice’'],
    ["'White Ice'", '*Agave titanota* ‘White Ice’'],
    ['Black and Blue f. variegata', '*Agave titanota* ‘Black and Blue’ f. *variegata*'],
    ['Variegata', '*Agave titanota* ‘Variegata’'],
    ['cv. White Ice', '*Agave titanota* cv. White Ice'],
    ['Var. minor', '*Agave titanota* Var. *minor*'],
    ['V Type', '*Agave titanota* ‘V Type’'],
    ['minor', '*Agave titanota minor*'],
    ['FO 076', '*Agave titanota* FO 076'],
    ['白鯨', '*Agave titanota* 白鯨'],
  ])('formats the variety %s', (variety, expectedMarkup) => {
    expect(formatMarkup('Agave titanota', variety)).toBe(expectedMarkup);
  });

  it('adds no quotes after a name without a known genus', () => {
    expect(formatMarkup('Jade plant', 'Gollum')).toBe('Jade plant Gollum');
  });

  it('changes nothing but quotes', () => {
    const word = fc.oneof(
      fc.constantFrom('Aloe', 'vera', 'var.', 'x', "'", 'Lola', '錦'),
      fc.string(),
    );
    const phrase = fc.array(word, { minLength: 2 }).map((words) => words.join(' '));
    const removeQuotes = (text: string): string => text.replace(/['"‘’]/g, '');

    fc.assert(
      fc.property(phrase, phrase, (suffix, variety) => {
        const name = `Aloe ${suffix}`;
        const text = formatBotanicalName({ name, variety })
          .map((segment) => segment.text)
          .join('');
        expect(removeQuotes(text)).toBe(removeQuotes(`${name} ${variety}`));
      }),
    );
  });
});
