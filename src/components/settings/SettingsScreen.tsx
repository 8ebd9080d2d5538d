import { DataSettingsSection } from '../importExport/DataSettingsSection';
import { GeneralSettingsSection } from './GeneralSettingsSection';
import { PlanCard } from '../purchase/PlanCard';
import type { ReactElement } from 'react';
import { Screen, ScreenContent } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { useTranslation } from 'react-i18next';
import { WateringSettingsSection } from './WateringSettingsSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <ScreenContent>
        <PlanCard />
        <WateringSettingsSection />
        <DataSettingsSection />
        <GeneralSettingsSection />
      </ScreenContent>
    </Screen>
  );
}
