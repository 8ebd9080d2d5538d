import fc from 'fast-check';
import { createTagSpeller, hasTag, joinTags, splitTags } from './tag';
import { tagSchema, tagsSchema } from './tagSchema';

describe('splitTags', () => {
  it.each([
    ['for sale, quarantine', ['for sale', 'quarantine']],
    ['a;b\r\nc', ['a', 'b', 'c']],
    ['販売用、隔離中，実生；斑入り', ['販売用', '隔離中', '実生', '斑入り']],
    ['  for \t sale ', ['for sale']],
    [' , \u200b ;', []],
    ['Übertopf, ÜBERTOPF', ['Übertopf']],
  ])('splits %j into %j', (text, expectedTags) => {
    expect(splitTags(text)).toEqual(expectedTags);
  });

  it('reverses joinTags for every list that can be stored', () => {
    const tagArbitrary = fc
      .string({ unit: 'binary' })
      .filter((text) => tagSchema.safeParse(text).success);
    fc.assert(
      fc.property(fc.array(tagArbitrary), (texts) => {
        const tags = tagsSchema.parse(texts);
        expect(splitTags(joinTags(tags))).toEqual(tags);
      }),
    );
  });
});

describe('hasTag', () => {
  it('ignores the case of letters outside ASCII', () => {
    expect(hasTag(['à vendre'], 'À VENDRE')).toBe(true);
  });

  it('distinguishes accents', () => {
    expect(hasTag(['ano'], 'año')).toBe(false);
  });
});

describe('createTagSpeller', () => {
  it('returns the spelling in use', () => {
    expect(createTagSpeller(['For sale'])(['FOR SALE', 'gift'])).toEqual(['For sale', 'gift']);
  });

  it('keeps the first spelling of a new tag across calls', () => {
    const spellTags = createTagSpeller([]);
    spellTags(['Gift']);

    expect(spellTags(['gift'])).toEqual(['Gift']);
  });
});

describe('tagSchema', () => {
  it.each([
    [' ', 'nameRequired'],
    ['a, b', 'tagHasSeparator'],
    ['x'.repeat(41), 'tagTooLong'],
  ])('rejects %j with %s', (text, expectedMessage) => {
    expect(tagSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });

  it('counts the length in code points', () => {
    expect(tagSchema.safeParse('🌵'.repeat(40)).success).toBe(true);
  });
});
