import type { CommandContext } from '../src/utils/commands/CommandContext';
import { openCollection } from '../src/utils/commands/startup/openCollection';
import { createNodeServices } from '../test/fakes/createNodeServices';
import { seedCollection } from '../test/fixtures/recordFixtures';

/** Runs `task` on an empty, unlocked collection, and then deletes its files. */
export async function withEmptyCollection<Result>(
  task: (context: CommandContext) => Promise<Result>,
  services = createNodeServices(),
): Promise<Result> {
  const context = await openCollection(services);
  try {
    await seedCollection(context.database, { isUnlocked: true });
    return await task(context);
  } finally {
    await context.database.close();
    services.deleteAllFiles();
  }
}
