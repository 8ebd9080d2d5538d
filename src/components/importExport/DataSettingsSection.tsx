import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useLastBackupText } from '../../hooks/importExport/useBackupStatus';
import { useImportFilePicker } from '../../hooks/importExport/useImportFilePicker';
import { useTheme } from '../../hooks/ui/useTheme';
import { RowCard } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { Section } from '../ui/layout/Section';
import { IMPORT_ROUTES } from './importRoutes';

const IMPORT_ROWS = [
  { labelKey: 'importArchive', icon: 'tray-arrow-down', expectedFileType: 'archive' },
  { labelKey: 'importSpreadsheet', icon: 'table-large', expectedFileType: 'spreadsheet' },
] as const;

export function DataSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  const picker = useImportFilePicker(({ fileType, document }) =>
    navigation.navigate(IMPORT_ROUTES[fileType], { document }),
  );
  const busyFileType = picker.isPending ? picker.variables : null;
  return (
    <Section label={t('archive.settings.title')}>
      <RowCard>
        <ListRow
          icon="tray-arrow-up"
          label={t('archive.settings.export')}
          description={lastBackupText}
          onPress={() => navigation.navigate('Export')}
        />
        {IMPORT_ROWS.map(({ labelKey, icon, expectedFileType }) => (
          <ListRow
            key={labelKey}
            icon={icon}
            label={t(`archive.settings.${labelKey}`)}
            isDisabled={picker.isPending}
            accessory={
              busyFileType === expectedFileType ? (
                <ActivityIndicator color={colors.primary} />
              ) : undefined
            }
            onPress={() => picker.mutate(expectedFileType)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
