import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '../../constants/languages';
import { useSettings, useUpdateSettings } from '../../hooks/settings/useSettings';
import { RowCard } from '../ui/layout/Card';
import { RadioRow } from '../ui/layout/ListRow';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <ScreenHeader title={t('settings.language')} />
      <ScreenContent>
        <RowCard role="radiogroup">
          {[null, ...LANGUAGES].map((language) => (
            <RadioRow
              key={language ?? 'device'}
              label={language === null ? t('settings.followDevice') : LANGUAGE_NAMES[language]}
              isSelected={language === settings.language}
              onPress={() => updateSettings.mutate({ language })}
            />
          ))}
        </RowCard>
      </ScreenContent>
    </Screen>
  );
}
