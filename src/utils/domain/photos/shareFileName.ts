import { foldText } from '../../common/text';

const MAX_SLUG_LENGTH = 60;

/**
 * Returns a name such as `echeveria-lola_2027-07-03.jpg`. Of `plantName` it keeps ASCII letters and
 * digits only, which every file system, URI and receiving app accepts.
 */
export function createShareFileName(plantName: string, suffixes: string[]): string {
  const words = foldText(plantName)
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z\d]+/g);
  const parts = words ? [words.join('-'), ...suffixes] : suffixes;
  return `${parts.join('_')}.jpg`;
}
