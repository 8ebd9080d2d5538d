import { useTranslation } from 'react-i18next';
import { BACKUP_PROMPT_DAY_COUNT } from '../../constants/archive';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { isCollectionEmpty } from '../../utils/database/queries/importExportQueries';
import { type CalendarDate, countDaysBetween } from '../../utils/domain/calendar/calendarDate';
import { readClock } from '../../utils/services/Clock';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useLocalDate } from '../useLocalDate';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

interface BackupPromptState {
  firstChangeDate: CalendarDate;
  dismissPrompt: () => void;
}

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const today = useToday();
  const backupDate = useLocalDate(useSettings().lastBackupAt);
  if (backupDate === null) return t('archive.lastBackup.never');
  const count = countDaysBetween(backupDate, today);
  return count > 0 ? t('archive.lastBackup.daysAgo', { count }) : t('archive.lastBackup.today');
}

/** Returns `null` unless the prompt is due. A dismissal restarts the count of days. */
export function useBackupPrompt(): BackupPromptState | null {
  const { clock } = useServices();
  const today = useToday();
  const { firstUnexportedChangeAt, backupPromptDismissedAt } = useSettings();
  const firstChangeDate = useLocalDate(firstUnexportedChangeAt);
  const dismissalDate = useLocalDate(backupPromptDismissedAt);
  const updateSettings = useUpdateSettings();

  if (firstChangeDate === null) return null;
  if (countDaysBetween(dismissalDate ?? firstChangeDate, today) < BACKUP_PROMPT_DAY_COUNT)
    return null;
  return {
    firstChangeDate,
    dismissPrompt: () => updateSettings.mutate({ backupPromptDismissedAt: readClock(clock).now }),
  };
}

/** False while loading. Seed batches and wishes count, also without a plant. */
export function useHasRecords(): boolean {
  const { data: isEmpty } = useDatabaseQuery(
    [...QUERY_KEYS.exportSummary, 'isEmpty'],
    isCollectionEmpty,
  );
  return isEmpty === false;
}
