import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { collapseWhitespace, foldNameText, foldText, truncateText } from '../../common/text';
import { formatBotanicalName } from '../names/formatBotanicalName';
import { isKnownGenus } from '../names/genus';
import type { PlantFields } from '../plants/plant';

type ParentName = Pick<PlantFields, 'name' | 'variety'>;

const UNKNOWN_PARENT_NAME = '?';
const LEADING_HYBRID_SIGN_PATTERN = /^(?:×\s?|[xX]\s)/;
const HYBRID_FORMULA_PATTERN = /\S\s?×|\sx\s/;
const CULTIVAR_PATTERN = /\s(?:'|cv\b)/;
/** Two names of this length fit beside the hybrid sign, each in parentheses. */
const MAX_SHORTENED_LENGTH = Math.floor((MAX_NAME_LENGTH - '() × ()'.length) / 2);

/** The name as the app shows it, so that a cultivar keeps its quotes outside the variety field. */
function getDisplayName(parent: ParentName | null): string {
  if (!parent) return UNKNOWN_PARENT_NAME;
  const segments = formatBotanicalName(parent);
  return collapseWhitespace(segments.map(({ text }) => text).join(''));
}

/** Drops the variety of a long name, unless only the genus would remain. */
function getShortenedName(parent: ParentName | null): string {
  const name = getDisplayName(parent);
  const dropsVariety = [...name].length > MAX_SHORTENED_LENGTH && parent?.name.includes(' ');
  return truncateText(
    parent && dropsVariety ? getDisplayName({ ...parent, variety: null }) : name,
    MAX_SHORTENED_LENGTH,
  );
}

/** Returns `null` unless `name` is a known genus followed by more text. */
function splitGenus(name: string): { genus: string; suffix: string } | null {
  const [genus = '', ...words] = name.split(' ');
  return words.length > 0 && isKnownGenus(foldText(genus))
    ? { genus, suffix: words.join(' ') }
    : null;
}

function parenthesizeFormula(name: string): string {
  return HYBRID_FORMULA_PATTERN.test(name) ? `(${name})` : name;
}

function joinWithHybridSign(seedName: string, pollenName: string): string {
  const unsignedPollenName = pollenName.replace(LEADING_HYBRID_SIGN_PATTERN, '');
  return `${parenthesizeFormula(seedName)} × ${parenthesizeFormula(unsignedPollenName)}`;
}

function formatFormula(seedName: string, pollenName: string): string {
  // Seed of one species is that species, but a cultivar does not come true from seed.
  const foldedSeedName = foldNameText(seedName);
  if (foldedSeedName === foldNameText(pollenName) && !CULTIVAR_PATTERN.test(foldedSeedName)) {
    return seedName;
  }
  const seedParts = splitGenus(seedName);
  const pollenParts = splitGenus(pollenName);
  return seedParts && pollenParts && foldText(seedParts.genus) === foldText(pollenParts.genus)
    ? `${seedParts.genus} ${joinWithHybridSign(seedParts.suffix, pollenParts.suffix)}`
    : joinWithHybridSign(seedName, pollenName);
}

/**
 * Returns a valid plant name of the form seed parent × pollen parent, with a shared genus written
 * once. `pollenParent` is `null` for open pollination.
 */
export function createCrossName(seedParent: ParentName, pollenParent: ParentName | null): string {
  const name = formatFormula(getDisplayName(seedParent), getDisplayName(pollenParent));
  return [...name].length <= MAX_NAME_LENGTH
    ? name
    : formatFormula(getShortenedName(seedParent), getShortenedName(pollenParent));
}
