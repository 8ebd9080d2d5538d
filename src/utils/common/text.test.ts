import { foldText, foldNameText } from './text';

describe('foldText', () => {
  it.each([
    ['Nürnberg', 'nurnberg'],
    ['Weiße Køhres', 'weisse kohres'],
    ['Ｌｏｌａ', 'lola'],
    ['ｱｶﾞﾍﾞ', 'アガベ'],
    ['에케베리아', '에케베리아'],
    ['Eche\u00adveria\u200b', 'echeveria'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });
});

describe('foldNameText', () => {
  it('folds hiragana to katakana', () => {
    expect(foldNameText('あがべ')).toBe('アガベ');
  });

  it.each(['‘Lola’', '„Lola“', '«Lola»', '「Lola」', '´Lola`'])(
    'normalizes the quotes of %s',
    (text) => {
      expect(foldNameText(text)).toBe("'lola'");
    },
  );
});
