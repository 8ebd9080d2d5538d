import { createPlantFields } from '../plants/plant';
import { findExcerpt } from './findExcerpt';

function createFields(overrides) {
  return { ...createPlantFields('Aloe vera', 'EUR'), ...overrides };
}

describe('findExcerpt', () => {
  it('returns the field and the text around the match', () => {
    expect(findExcerpt(createFields({ seller: 'Kakteen-Gärtnerei' }), 'GARTNER')).toEqual({
      field: 'seller',
      prefix: 'Kakteen-',
      match: 'Gärtner',
      suffix: 'ei',
    });
  });

  it.each(['Große weiße', '‘Lola’s’', 'ｱｶﾞﾍﾞ', '🌵🌵', 'Cafe\u0301'])(
    'locates the match after "%s"',
    (prefix) => {
      const fields = createFields({ notes: `${prefix} Ferox cutting` });

      expect(findExcerpt(fields, 'ferox').match).toBe('Ferox');
    },
  );

  it('truncates long context at word boundaries', () => {
    const notes = `${'before\n'.repeat(50)}ferox${' after'.repeat(50)}`;

    expect(findExcerpt(createFields({ notes }), 'ferox')).toMatchObject({
      prefix: '…before before before ',
      suffix: ' after after after after after…',
    });
  });

  it('matches the word that the name lacks when the words are apart', () => {
    const fields = createFields({ notes: 'My first aloe', location: 'Balcony' });

    expect(findExcerpt(fields, 'aloe bal')).toMatchObject({ field: 'location', match: 'Bal' });
  });
});
