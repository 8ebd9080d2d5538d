import { createPlantFields } from '../plants/plant';
import { findExcerpt } from './findExcerpt';

function createFields(overrides) {
  return { ...createPlantFields('Aloe vera', 'EUR'), ...overrides };
}

const historyNotes = [
  { source: 'pesticide', date: '2025-03-01', text: 'Root mealybugs' },
  { source: 'photo', date: '2026-03-01', text: 'Mealybugs on a root' },
  { source: 'repotting', date: '2027-03-01', text: 'Pumice' },
];

describe('findExcerpt', () => {
  it('returns the field and the text around the match', () => {
    expect(findExcerpt(createFields({ seller: 'Kakteen-Gärtnerei' }), 'GARTNER')).toEqual({
      origin: 'seller',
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

  it('returns the latest of the notes that match', () => {
    expect(findExcerpt(createFields(), 'MEALY', historyNotes).origin).toBe(historyNotes[1]);
  });

  it('prefers an older note with the whole query to a later one with its words', () => {
    expect(findExcerpt(createFields(), 'root mealybugs', historyNotes).origin).toBe(
      historyNotes[0],
    );
  });

  it('shows the note when only the note has one of the words', () => {
    const fields = createFields({ location: 'Conservatory' });

    expect(findExcerpt(fields, 'conservatory pumice', historyNotes).match).toBe('Pumice');
  });

  it('matches the word that the name lacks when the words are apart', () => {
    const fields = createFields({ notes: 'My first aloe', location: 'Balcony' });

    expect(findExcerpt(fields, 'aloe bal')).toMatchObject({ origin: 'location', match: 'Bal' });
  });
});
