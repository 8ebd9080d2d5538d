import { isActiveStatus, type Plant } from '../plants/plant';
import type { SearchMatchType } from './plantSearch';

export interface PlantMatch {
  plant: Plant;
  matchType: SearchMatchType;
}

export type OwnershipStatus =
  | 'owned'
  | 'probablyOwned'
  | 'number'
  | 'genus'
  | 'similar'
  | 'ownedBefore'
  | 'partialName'
  | 'detail'
  | 'notOwned';

export function isOwnedStatus(ownershipStatus: OwnershipStatus): boolean {
  return ownershipStatus === 'owned' || ownershipStatus === 'probablyOwned';
}

export const MATCH_GROUPS = ['owned', 'similar', 'former', 'otherFields'] as const;

export type MatchGroup = (typeof MATCH_GROUPS)[number];
type MatchesByGroup = Record<MatchGroup, PlantMatch[]>;

export interface OwnershipResult {
  ownershipStatus: OwnershipStatus;
  /** The first plant that determines `ownershipStatus`. `null` for `notOwned`. */
  bestMatch: Plant | null;
  matchesByGroup: MatchesByGroup;
}

interface StatusRule {
  ownershipStatus: OwnershipStatus;
  group: MatchGroup;
  matchTypes: SearchMatchType[];
}

/** In order of precedence. */
const STATUS_RULES: StatusRule[] = [
  { ownershipStatus: 'owned', group: 'owned', matchTypes: ['exact'] },
  { ownershipStatus: 'probablyOwned', group: 'owned', matchTypes: ['synonym'] },
  { ownershipStatus: 'number', group: 'owned', matchTypes: ['number'] },
  { ownershipStatus: 'genus', group: 'owned', matchTypes: ['genus'] },
  { ownershipStatus: 'similar', group: 'similar', matchTypes: ['fuzzy'] },
  {
    ownershipStatus: 'ownedBefore',
    group: 'former',
    matchTypes: ['exact', 'synonym', 'number', 'genus'],
  },
  { ownershipStatus: 'partialName', group: 'owned', matchTypes: ['partialName'] },
  { ownershipStatus: 'detail', group: 'otherFields', matchTypes: ['detail'] },
];

function getMatchGroup({ plant, matchType }: PlantMatch): MatchGroup {
  if (matchType === 'detail' || matchType === 'note') return 'otherFields';
  if (!isActiveStatus(plant.status)) return 'former';
  return matchType === 'fuzzy' ? 'similar' : 'owned';
}

export function determineOwnership(matches: PlantMatch[]): OwnershipResult {
  const matchesByGroup: MatchesByGroup = { owned: [], similar: [], former: [], otherFields: [] };
  // Only `otherFields` has both active and former plants, and lists the active ones first.
  const activeMatches = matches.filter(({ plant }) => isActiveStatus(plant.status));
  const formerMatches = matches.filter(({ plant }) => !isActiveStatus(plant.status));
  for (const match of activeMatches.concat(formerMatches)) {
    matchesByGroup[getMatchGroup(match)].push(match);
  }

  for (const { ownershipStatus, group, matchTypes } of STATUS_RULES) {
    const match = matchesByGroup[group].find(({ matchType }) => matchTypes.includes(matchType));
    if (match) return { ownershipStatus, bestMatch: match.plant, matchesByGroup };
  }
  return { ownershipStatus: 'notOwned', bestMatch: null, matchesByGroup };
}
