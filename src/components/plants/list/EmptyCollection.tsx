import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenNewPlantForm } from '../../../hooks/useOpenNewPlantForm';
import { ImportButton } from '../../importExport/ImportButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ScreenContent } from '../../ui/Screen';
import { TabHeader } from '../../ui/ScreenHeader';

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
