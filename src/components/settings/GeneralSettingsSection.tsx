import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Language, LANGUAGE_NAMES } from '../../constants/languages';
import {
  useDefaultCurrency,
  useSettings,
  useUpdateSettings,
} from '../../hooks/settings/useSettings';
import type { Appearance } from '../../utils/domain/settings/settings';
import type { SettingsStackParams } from '../navigation/routes';
import { RestorePurchaseRow } from '../purchase/RestorePurchaseRow';
import { RowCard } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { Section } from '../ui/layout/Section';
import { OptionSheet } from '../ui/sheet/OptionSheet';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function GeneralSettingsSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { appearance } = useSettings();
  const currency = useDefaultCurrency();
  const updateSettings = useUpdateSettings();
  const [isAppearanceSheetOpen, setIsAppearanceSheetOpen] = useState(false);

  function openSettingsScreen(screen: keyof SettingsStackParams): void {
    navigation.navigate('Tabs', { screen: 'SettingsTab', params: { screen } });
  }

  return (
    <Section label={t('settings.general')}>
      <RowCard>
        <ListRow
          icon="translate"
          label={t('settings.language')}
          value={LANGUAGE_NAMES[i18n.language as Language]}
          onPress={() => openSettingsScreen('Language')}
        />
        <ListRow
          icon="cash-multiple"
          label={t('fields.currency')}
          value={currency}
          onPress={() => navigation.navigate('Currency')}
        />
        <ListRow
          icon="theme-light-dark"
          label={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setIsAppearanceSheetOpen(true)}
        />
        <RestorePurchaseRow />
        <ListRow
          icon="information-outline"
          label={t('about.title')}
          onPress={() => openSettingsScreen('About')}
        />
      </RowCard>
      {isAppearanceSheetOpen && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={(value) => updateSettings.mutate({ appearance: value })}
          onClose={() => setIsAppearanceSheetOpen(false)}
        />
      )}
    </Section>
  );
}
