import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupPrompt } from '../../hooks/importExport/useBackupStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';

export function BackupPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const prompt = useBackupPrompt();
  if (!prompt) return null;
  return (
    <Notice
      icon="tray-arrow-up"
      title={t('archive.prompt.title')}
      message={t('archive.prompt.message', { date: formatDate(prompt.firstChangeDate) })}
    >
      <Button
        variant="text"
        label={t('archive.prompt.export')}
        onPress={() => navigation.navigate('Export')}
      />
      <Button
        variant="text"
        tone="neutral"
        label={t('archive.prompt.dismiss')}
        onPress={prompt.dismissPrompt}
      />
    </Notice>
  );
}
