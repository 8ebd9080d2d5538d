import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { matchNamePairs } from './matchNamePairs';

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../test/fixtures/names', fileName));
}

describe('matchNamePairs', () => {
  it('returns the expected column of cases.tsv', () => {
    const fileBytes = readFixture('cases.tsv');
    const [, ...lines] = fileBytes.toString().trim().split('\n');

    expect(matchNamePairs(fileBytes)).toEqual(lines.map((line) => line.split('\t')[2]));
  });

  it.each(['heldOutNames.tsv', 'tuningNames.tsv'])(
    'matches at least 9 in 10 pairs of %s',
    (fileName) => {
      const matchTypes = matchNamePairs(readFixture(fileName));

      const matchCount = matchTypes.filter((matchType) => matchType !== 'none').length;

      expect(matchCount / matchTypes.length).toBeGreaterThanOrEqual(0.9);
    },
  );

  it('reads a file with a byte order mark and CRLF line ends', () => {
    const text = '\ufeffQuery\tOwned\r\naloe vera\tAloe vera\r\n';

    expect(matchNamePairs(Buffer.from(text))).toEqual(['exact']);
  });

  it('does not merge rows after an unbalanced quote', () => {
    const text = 'owned\tquery\n"Lola\tLola\nAloe vera\tSedum acre\n';

    expect(matchNamePairs(Buffer.from(text))).toEqual(['exact', 'none']);
  });

  it('names a missing column', () => {
    expect(() => matchNamePairs(Buffer.from('owned\tname\n'))).toThrow('no column "query"');
  });
});
