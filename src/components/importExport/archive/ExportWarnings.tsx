import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import type {
  ExportedArchive,
  PhotoDescription,
} from '../../../utils/importExport/archive/writing/exportedArchive';
import { Notice } from '../../ui/feedback/Notice';
import { RowCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { PagedLines } from '../PagedLines';
import { WarningRow } from '../WarningRow';

interface PhotoWarningProps {
  title: string;
  message: string;
  photos: PhotoDescription[];
}

function PhotoWarning({ title, message, photos }: PhotoWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (photos.length === 0) return null;
  return (
    <RowCard>
      <WarningRow title={title}>
        <Text variant="caption">{message}</Text>
        <PagedLines
          items={photos}
          formatItem={({ plantName, takenAt }) =>
            t('archive.export.missingPhoto', { plantName, date: formatDate(takenAt) })
          }
        />
      </WarningRow>
    </RowCard>
  );
}

/** States what `archive` lacks. Renders nothing for a complete backup. */
export function ExportWarnings({ archive }: { archive: ExportedArchive }): ReactElement {
  const { t } = useTranslation();
  const { includesPhotos, missingPhotos, damagedPhotos } = archive;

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
  return (
    <>
      <PhotoWarning
        title={t('archive.export.missingPhotosTitle', { count: missingPhotos.length })}
        message={t('archive.export.missingPhotosMessage')}
        photos={missingPhotos}
      />
      <PhotoWarning
        title={t('archive.export.damagedPhotosTitle', { count: damagedPhotos.length })}
        message={t('archive.export.damagedPhotosMessage')}
        photos={damagedPhotos}
      />
    </>
  );
}
