import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import { ImportButton } from '../../importExport/ImportButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ScreenContent } from '../../ui/layout/Screen';
import { TabHeader } from '../../ui/layout/ScreenHeader';

export function EmptyCollection(): ReactElement {
  const { t } = useTranslation();
  const openNewPlantForm = useOpenNewPlantForm();
  return (
    <>
      <TabHeader title={t('plants.title')}>
        <IconButton
          variant="filled"
          icon="plus"
          label={t('plants.new')}
          onPress={openNewPlantForm}
        />
      </TabHeader>
      <ScreenContent>
        <EmptyState title={t('plants.emptyTitle')} message={t('plants.emptyMessage')}>
          <Button icon="plus" label={t('plants.add')} onPress={openNewPlantForm} />
          <ImportButton />
        </EmptyState>
      </ScreenContent>
    </>
  );
}
