import { upsertSettings } from '../../database/settingsQueries';
import type { SeasonConfig } from '../../domain/care/seasons';
import type { Settings } from '../../domain/settings/settings';
import type { CommandContext } from '../CommandContext';

/** Season settings affect plants, so they go through `updateSeasons`. */
export type SettingsChanges = Partial<Omit<Settings, keyof SeasonConfig>>;

export function updateSettings(context: CommandContext, changes: SettingsChanges): Promise<void> {
  return context.database.runTransaction((session) => upsertSettings(session, changes));
}
