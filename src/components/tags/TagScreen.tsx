import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveTag } from '../../hooks/tags/useTagCommands';
import { useTaggedPlants } from '../../hooks/tags/useTags';
import { useConfirmation } from '../../hooks/ui/useConfirmation';
import type { RootScreenProps } from '../navigation/routes';
import { PlantSubsetHeader } from '../plants/list/PlantSubsetHeader';
import { PlantSubsetScreen } from '../plants/list/PlantSubsetScreen';
import { EmptySubsetScreen } from '../shared/EmptySubsetScreen';

export function TagScreen({ navigation, route }: RootScreenProps<'Tag'>): ReactElement {
  const { tag } = route.params;
  const { t } = useTranslation();
  const plants = useTaggedPlants(tag);
  const requestConfirmation = useConfirmation();
  const removeTag = useRemoveTag(() => navigation.isFocused() && navigation.goBack());

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tags.removeTitle', { tag }),
      message: t('tags.removeMessage', { count: plants.length }),
      confirmLabel: t('tags.remove'),
    });
    if (isConfirmed) removeTag.mutate(tag);
  }

  if (plants.length === 0) {
    return (
      <EmptySubsetScreen
        title={tag}
        heading={t('locations.emptyTitle')}
        message={t('tags.unusedMessage')}
      />
    );
  }
  return (
    <PlantSubsetScreen
      plants={plants}
      header={
        <PlantSubsetHeader
          title={tag}
          subtitle={t('plants.count', { count: plants.length })}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('locations.rename'),
              onPress: () => navigation.navigate('RenameTag', { tag }),
            },
            {
              icon: 'tag-remove-outline',
              tone: 'danger',
              label: t('tags.removeEverywhere'),
              onPress: () => void confirmRemoval(),
            },
          ]}
        />
      }
    />
  );
}
