import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ImportButton } from '../../importExport/ImportButton';
import type { ReactElement } from 'react';
import { ScreenContent } from '../../ui/Screen';
import { TabHeader } from '../../ui/ScreenHeader';
import { useOpenNewPlantForm } from '../../../hooks/useOpenNewPlantForm';
import { useTranslation } from 'react-i18next';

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
