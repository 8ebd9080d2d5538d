import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTagGroups } from '../../hooks/tags/useTags';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import type { RootScreenProps } from '../navigation/routes';
import { EmptySubsetScreen } from '../shared/EmptySubsetScreen';
import { PlantSubsetCard } from '../shared/PlantSubsetCard';
import { Grid } from '../ui/layout/Grid';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';

export function TagsScreen({ navigation }: RootScreenProps<'Tags'>): ReactElement {
  const { t } = useTranslation();
  const groups = useTagGroups();
  const columnCount = useIsStackedLayout() ? 1 : 2;

  if (groups.length === 0) {
    return (
      <EmptySubsetScreen
        title={t('fields.tags')}
        heading={t('tags.emptyTitle')}
        message={t('tags.emptyMessage')}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('fields.tags')} />
      <Grid
        data={groups}
        columnCount={columnCount}
        columnGap={12}
        renderCell={({ tag, plants }) => (
          <PlantSubsetCard
            title={tag}
            plants={plants}
            onPress={() => navigation.navigate('Tag', { tag })}
          />
        )}
      />
    </Screen>
  );
}
