import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataSettingsSection } from '../importExport/DataSettingsSection';
import { PlanCard } from '../purchase/PlanCard';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { TabHeader } from '../ui/layout/ScreenHeader';
import { GeneralSettingsSection } from './GeneralSettingsSection';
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
