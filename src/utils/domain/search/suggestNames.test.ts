import { suggestNames } from './suggestNames';

describe('suggestNames', () => {
  it('suggests the most grown genera first', () => {
    expect(suggestNames('e', [], 2)).toEqual(['Echeveria', 'Euphorbia']);
  });

  it('orders owned genera, owned names, then other genera', () => {
    expect(suggestNames('ech', ['Echinopsis oxygona'], 3)).toEqual([
      'Echinopsis',
      'Echinopsis oxygona',
      'Echeveria',
    ]);
  });

  it('completes a cultivar typed without its quote', () => {
    expect(suggestNames('echeveria lo', ["Echeveria 'Lola'"], 5)).toEqual(["Echeveria 'Lola'"]);
  });

  it('finds an owned name by a later word', () => {
    expect(suggestNames('plumo', ['Mammillaria plumosa'], 5)).toEqual(['Mammillaria plumosa']);
  });

  it('lists names that differ only in case once', () => {
    expect(suggestNames('aloe v', ['aloe vera', 'Aloe vera'], 5)).toEqual(['Aloe vera']);
  });

  it('omits the text already typed', () => {
    expect(suggestNames('Aloe vera', ['Aloe vera'], 5)).toEqual([]);
  });

  it('returns nothing for blank text', () => {
    expect(suggestNames(' ', ['Aloe vera'], 5)).toEqual([]);
  });
});
