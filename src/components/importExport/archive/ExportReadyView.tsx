import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useRecordBackup,
  useSaveArchiveToDirectory,
  useShareArchive,
} from '../../../hooks/importExport/useArchiveExport';
import { useByteSizeFormatter } from '../../../hooks/importExport/useByteSizeFormatter';
import type { ExportedArchive } from '../../../utils/importExport/archive/writing/exportedArchive';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { KeepAwake } from '../../ui/KeepAwake';
import { RowCard } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import { ActionBar, ScreenContent } from '../../ui/layout/Screen';
import { StepHeading } from '../StepHeading';
import { ExportWarnings } from './ExportWarnings';

/** The last step of an export. Opens the share sheet when it appears. */
export function ExportReadyView({ archive }: { archive: ExportedArchive }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatByteSize = useByteSizeFormatter();
  const { mutate: shareArchive, isPending: isSharing, isSuccess: isShared } = useShareArchive();
  const saveToDirectory = useSaveArchiveToDirectory();
  const recordBackup = useRecordBackup();
  const isSaved = saveToDirectory.data === true || recordBackup.isSuccess;
  const savedTitle = archive.includesPhotos
    ? t('archive.export.savedTitle')
    : t('archive.export.savedWithoutPhotosTitle');

  useEffect(() => shareArchive(archive), [shareArchive, archive]);

  return (
    <>
      {saveToDirectory.isPending && <KeepAwake />}
      <ScreenContent>
        {isSaved ? (
          <StepHeading icon="check" title={savedTitle} message={t('archive.export.savedMessage')} />
        ) : (
          <StepHeading
            icon="package-variant-closed"
            title={t('archive.export.readyTitle')}
            message={t('archive.export.readyMessage')}
          />
        )}
        <RowCard>
          <ListRow
            icon="folder-zip-outline"
            label={archive.fileName}
            value={formatByteSize(archive.byteSize)}
          />
        </RowCard>
        <ExportWarnings archive={archive} />
        {isShared && !isSaved && archive.includesPhotos && (
          <Notice
            icon="help-circle-outline"
            title={t('archive.export.confirmTitle')}
            message={t('archive.export.confirmMessage')}
          >
            <Button
              variant="text"
              label={t('archive.export.confirm')}
              onPress={() => recordBackup.mutate(archive)}
            />
          </Notice>
        )}
      </ScreenContent>
      <ActionBar>
        {isSaved ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            icon="folder-outline"
            label={t('archive.export.saveToDirectory')}
            isBusy={saveToDirectory.isPending}
            onPress={() => saveToDirectory.mutate(archive)}
          />
        )}
        <Button
          variant="text"
          label={t('common.share')}
          isDisabled={isSharing || saveToDirectory.isPending}
          onPress={() => shareArchive(archive)}
        />
      </ActionBar>
    </>
  );
}
