import { millisecondsInDay } from 'date-fns/constants';

import { BACKUP_PROMPT_DAY_COUNT } from '../../constants/archive';
import type { Settings } from './settings';

/** A dismissal lasts until the next backup, which clears `backupPromptDismissedAt`. */
export function isBackupPromptDue(settings: Settings, now: Date): boolean {
  const { firstUnexportedChangeAt, backupPromptDismissedAt } = settings;
  if (firstUnexportedChangeAt === null || backupPromptDismissedAt !== null) return false;
  const elapsedMilliseconds = now.getTime() - Date.parse(firstUnexportedChangeAt);
  return elapsedMilliseconds >= BACKUP_PROMPT_DAY_COUNT * millisecondsInDay;
}
