import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { groupSkippedRecords } from '../../utils/importExport/groupSkippedRecords';
import type { SkippedRecord } from '../../utils/importExport/importPlan';
import { RowCard } from '../ui/layout/Card';
import { SectionHeader } from '../ui/layout/Section';
import { PagedLines } from './PagedLines';
import { WarningRow } from './WarningRow';

interface SkippedRecordListProps {
  title: string;
  skippedRecords: SkippedRecord[];
}

/** Lists each record's file and row under its reason. Renders nothing for an empty list. */
export function SkippedRecordList({
  title,
  skippedRecords,
}: SkippedRecordListProps): ReactElement | null {
  const { t } = useTranslation();
  const groups = useMemo(() => [...groupSkippedRecords(skippedRecords)], [skippedRecords]);

  function formatRowLocation({ fileName, rowNumber, value }: SkippedRecord): string {
    if (rowNumber === null) return fileName;
    return value
      ? t('archive.result.rowWithValue', { fileName, rowNumber, value })
      : t('archive.result.row', { fileName, rowNumber });
  }

  if (groups.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} count={skippedRecords.length} />
      <RowCard>
        {groups.map(([reason, records]) => (
          <WarningRow
            key={reason}
            title={t(`archive.skipReasons.${reason}`, { count: records.length })}
          >
            <PagedLines items={records} formatItem={formatRowLocation} />
          </WarningRow>
        ))}
      </RowCard>
    </View>
  );
}
