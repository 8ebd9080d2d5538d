import { selectSettings, upsertSettings } from '../../database/queries/settingsQueries';
import type { SeasonConfig } from '../../domain/care/seasons';
import type { Settings } from '../../domain/settings/settings';
import type { CommandContext } from '../CommandContext';

/** Season settings affect plants, so they go through `updateSeasons`. */
type SettingsChanges = Partial<Omit<Settings, keyof SeasonConfig>>;

/**
 * A change that depends on the current value, such as a toggle, must be a function. It receives the
 * stored settings, whereas the rendered settings lack any write that is still pending.
 */
export type SettingsUpdate = SettingsChanges | ((settings: Settings) => SettingsChanges);

export function updateSettings(context: CommandContext, update: SettingsUpdate): Promise<void> {
  return context.database.runTransaction(async (session) => {
    const changes = typeof update === 'function' ? update(await selectSettings(session)) : update;
    await upsertSettings(session, changes);
  });
}
