import { sql } from 'drizzle-orm';
import { createTagSpeller } from '../../domain/tags/tag';
import type { Session } from '../Database';
import { plants } from '../schema';

export async function selectTagsInUse(session: Session): Promise<string[]> {
  const rows = await session.values<[tag: string]>(
    sql`select distinct tag.value from ${plants}, json_each(${plants.tags}) as tag`,
  );
  return rows.map(([tag]) => tag);
}

/** Returns `tags`, each as the collection spells it if a plant has it. */
export async function selectTagSpellings(session: Session, tags: string[]): Promise<string[]> {
  return tags.length === 0 ? tags : createTagSpeller(await selectTagsInUse(session))(tags);
}
