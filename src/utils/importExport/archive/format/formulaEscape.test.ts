import fc from 'fast-check';

import { escapeFormula, unescapeFormula } from './formulaEscape';

const arbitraryText = fc.string({
  unit: fc.constantFrom('=', '+', '-', '@', '\t', '\r', "'", 'a'),
});

it('never returns a cell that starts a formula', () => {
  fc.assert(
    fc.property(arbitraryText, (text) => expect(escapeFormula(text)).not.toMatch(/^[=+\-@\t\r]/)),
  );
});

it('is reversed by unescapeFormula', () => {
  fc.assert(
    fc.property(arbitraryText, (text) => expect(unescapeFormula(escapeFormula(text))).toBe(text)),
  );
});

it('keeps the apostrophe of a cultivar that was typed in a spreadsheet app', () => {
  expect(unescapeFormula("'Lola'")).toBe("'Lola'");
});
