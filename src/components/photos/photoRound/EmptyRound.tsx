import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';

export function EmptyRound(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenHeader title={t('photoRound.title')} leading={<BackButton icon="close" />} />
      <EmptyState title={t('photoRound.emptyTitle')} message={t('photoRound.emptyMessage')}>
        <Button variant="tinted" label={t('common.done')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </>
  );
}
