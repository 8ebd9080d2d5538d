import { foldText, foldTextAndQuotes } from './text';

describe('foldText', () => {
  it.each([
    ['Nürnberg', 'nurnberg'],
    ['Weiße Køhres', 'weisse kohres'],
    ['Ｌｏｌａ', 'lola'],
    ['ｱｶﾞﾍﾞ', 'アガベ'],
    ['あがべ', 'アガベ'],
    ['에케베리아', '에케베리아'],
    ['Eche\u00adveria\u200b', 'echeveria'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });
});

describe('foldTextAndQuotes', () => {
  it.each(['‘Lola’', '„Lola“', '«Lola»', '「Lola」', '´Lola`'])('straightens %s', (text) => {
    expect(foldTextAndQuotes(text)).toBe("'lola'");
  });
});
