import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { insertWishes } from '../../src/utils/database/queries/wishlistQueries';
import type { WishlistItemFields } from '../../src/utils/domain/wishlist/wishlistItem';
import { readClock } from '../../src/utils/services/Clock';

export const DEMO_WISHES: WishlistItemFields[] = [
  { name: 'Parodia magnifica', variety: null, note: 'A clump of three or more, up to €25' },
  { name: 'Conophytum burgeri', variety: null, note: 'Seed-grown only' },
  { name: 'Echeveria agavoides', variety: "'Ebony'", note: 'With really dark tips' },
  { name: 'Dioscorea elephantipes', variety: null, note: null },
];

const EPITHETS_BY_GENUS = {
  Adromischus: 'cooperi cristatus marianiae maculatus',
  Conophytum: 'ficiforme maughanii pageae wettsteinii',
  Gasteria: 'armstrongii baylissiana batesiana glomerata',
  Lithops: 'bromfieldii gracilidelineata optica verruculosa',
  Turbinicarpus: 'alonsoi lophophoroides pseudopectinatus valdezianus',
};
const VARIETIES = [null, 'f. cristata', 'f. variegata', 'f. monstruosa', "'Compacta'"];

/** 100 wishes, for the large collections. */
export const GENERATED_WISHES: WishlistItemFields[] = Object.entries(EPITHETS_BY_GENUS)
  .flatMap(([genus, epithets]) => epithets.split(' ').map((epithet) => `${genus} ${epithet}`))
  .flatMap((name) =>
    VARIETIES.map((variety) => ({ name, variety, note: variety ? null : 'With locality data' })),
  );

export function seedWishes(
  { database, clock, generateId }: CommandContext,
  wishes: WishlistItemFields[],
): Promise<void> {
  const createdAt = readClock(clock).now;
  const records = wishes.map((fields) => ({ ...fields, id: generateId(), createdAt }));
  return database.runTransaction((session) => insertWishes(session, records));
}
