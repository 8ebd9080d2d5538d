import { readFileSync } from 'node:fs';

import { matchNamePairs } from './matchNamePairs';

function main(): void {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new Error('Usage: npm run -s match-names -- FILE.tsv');
  for (const matchType of matchNamePairs(readFileSync(filePath))) {
    console.log(matchType);
  }
}

try {
  main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
