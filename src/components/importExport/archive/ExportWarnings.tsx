import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import type { ExportedArchive } from '../../../utils/importExport/archive/exportedArchive';
import { Notice } from '../../ui/feedback/Notice';
import { RowCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { PagedLines } from '../PagedLines';
import { WarningRow } from '../WarningRow';

/** States what `archive` lacks. Renders nothing for a complete backup. */
export function ExportWarnings({ archive }: { archive: ExportedArchive }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { includesPhotos, missingPhotos } = archive;

  if (!includesPhotos) {
    return (
      <Notice
        icon="image-off-outline"
        tone="warning"
        title={t('archive.export.withoutPhotosTitle')}
        message={t('archive.export.withoutPhotosMessage')}
      />
    );
  }
  if (missingPhotos.length === 0) return null;
  return (
    <RowCard>
      <WarningRow title={t('archive.export.missingPhotosTitle', { count: missingPhotos.length })}>
        <Text variant="caption">{t('archive.export.missingPhotosMessage')}</Text>
        <PagedLines
          items={missingPhotos}
          formatItem={({ plantName, takenAt }) =>
            t('archive.export.missingPhoto', { plantName, date: formatDate(takenAt) })
          }
        />
      </WarningRow>
    </RowCard>
  );
}
