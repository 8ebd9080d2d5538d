import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useLocationFormatter } from '../../../hooks/locations/useLocations';
import { useRoundScopes } from '../../../hooks/photos/photoRound/useRoundScopes';
import { RECENT_PHOTO_DAY_COUNT, type RoundScope } from '../../../utils/domain/photos/roundPlants';
import type { RootScreenProps } from '../../navigation/routes';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import type { IconName } from '../../ui/Icon';
import { CardSegment, getSegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { ListRow } from '../../ui/layout/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';
import { Text } from '../../ui/Text';
import { EmptyRound } from './EmptyRound';

const SCOPE_ICONS: Record<RoundScope['kind'], IconName> = {
  all: 'cactus',
  outdated: 'history',
  withoutPhoto: 'image-off-outline',
  location: 'map-marker-outline',
};

/** Asks which plants a photo round covers. */
export function RoundScopeScreen({ navigation }: RootScreenProps<'PhotoRoundScope'>): ReactElement {
  const { t } = useTranslation();
  const formatLocation = useLocationFormatter();
  const { scopes, query } = useRoundScopes();

  function getLabel(scope: RoundScope): string {
    switch (scope.kind) {
      case 'all':
        return t('plants.sections.all');
      case 'outdated':
        return t('photoRound.scope.outdated', { count: RECENT_PHOTO_DAY_COUNT });
      case 'withoutPhoto':
        return t('photoRound.scope.withoutPhoto');
      case 'location':
        return formatLocation(scope.location);
    }
  }

  if (scopes?.length === 0) {
    return (
      <Screen>
        <EmptyRound />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('photoRound.title')} leading={<BackButton icon="close" />} />
      {scopes ? (
        <List
          data={scopes}
          renderItem={({ item: scope, index }) => (
            <CardSegment {...getSegmentPosition(index, scopes.length)}>
              <ListRow
                icon={SCOPE_ICONS[scope.kind]}
                label={getLabel(scope)}
                description={t('plants.count', { count: scope.plants.length })}
                onPress={() =>
                  navigation.replace('PhotoRound', { plantIds: scope.plants.map(({ id }) => id) })
                }
              />
            </CardSegment>
          )}
          ListHeaderComponent={
            <View style={styles.introduction}>
              <Text variant="headline" role="heading">
                {t('photoRound.scope.title')}
              </Text>
              <Text color="textSecondary">{t('photoRound.scope.message')}</Text>
            </View>
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, paddingHorizontal: SCREEN_MARGIN + 2, paddingTop: 8, paddingBottom: 16 },
});
