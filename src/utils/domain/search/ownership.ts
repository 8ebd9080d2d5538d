import type { MatchType } from '../names/matchNames';
import { isActiveStatus, type Plant } from '../plants/plant';

export interface PlantMatch {
  plant: Plant;
  /** `none` marks a plant that only contains the search text. */
  matchType: MatchType;
}

export type OwnershipVerdict = 'owned' | 'probablyOwned' | 'ownedBefore' | 'similar' | 'notOwned';

export interface OwnershipAnswer {
  /** `null` when the query only occurs as text, as an incomplete name or a location does. */
  verdict: OwnershipVerdict | null;
  /** The plant on which the verdict rests. */
  bestMatch: Plant | null;
  ownedPlants: Plant[];
  similarPlants: Plant[];
  formerPlants: Plant[];
}

function isSamePlant({ matchType }: PlantMatch): boolean {
  return matchType === 'exact' || matchType === 'synonym';
}

function getPlants(matches: PlantMatch[]): Plant[] {
  return matches.map(({ plant }) => plant);
}

export function determineOwnership(matches: PlantMatch[]): OwnershipAnswer {
  const activeMatches = matches.filter(({ plant }) => isActiveStatus(plant.status));
  const formerMatches = matches.filter(({ plant }) => !isActiveStatus(plant.status));
  const similarMatches = activeMatches.filter(({ matchType }) => matchType === 'fuzzy');

  const candidates: [OwnershipVerdict, PlantMatch | undefined][] = [
    ['owned', activeMatches.find(({ matchType }) => matchType === 'exact')],
    ['probablyOwned', activeMatches.find(({ matchType }) => matchType === 'synonym')],
    ['similar', similarMatches[0]],
    ['ownedBefore', formerMatches.find(isSamePlant)],
  ];
  const defaultVerdict = activeMatches.length === 0 ? 'notOwned' : null;
  const [verdict, bestMatch] = candidates.find(([, match]) => match) ?? [defaultVerdict];

  return {
    verdict,
    bestMatch: bestMatch?.plant ?? null,
    ownedPlants: getPlants(activeMatches.filter(({ matchType }) => matchType !== 'fuzzy')),
    similarPlants: getPlants(similarMatches),
    formerPlants: getPlants(formerMatches),
  };
}
