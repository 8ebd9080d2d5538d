import { LANGUAGE_NAMES, LANGUAGES } from '../../constants/languages';
import { RadioRow } from '../ui/ListRow';
import type { ReactElement } from 'react';
import { RowCard } from '../ui/Card';
import { Screen, ScreenContent } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslation } from 'react-i18next';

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
