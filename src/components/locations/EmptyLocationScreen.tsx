import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySubsetScreen } from '../shared/EmptySubsetScreen';

export function EmptyLocationScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptySubsetScreen
      title={title}
      heading={t('locations.emptyTitle')}
      message={t('locations.emptyMessage')}
    />
  );
}
