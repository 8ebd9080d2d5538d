import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useHasRecords } from '../../../hooks/importExport/useBackupStatus';
import { useCollectionLinks } from '../../../hooks/plants/useCollectionLinks';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import { setSearchText, useSearchStore } from '../../../hooks/stores/useSearchStore';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import { useTheme } from '../../../hooks/ui/useTheme';
import { useWishes } from '../../../hooks/wishlist/useWishes';
import { determineOwnership } from '../../../utils/domain/search/ownership';
import { BackupPrompt } from '../../importExport/BackupPrompt';
import { ImportButton } from '../../importExport/ImportButton';
import { Button } from '../../ui/Button';
import { GrowthFormImage } from '../../ui/GrowthFormImage';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { RowCard } from '../../ui/layout/Card';
import { ScreenContent } from '../../ui/layout/Screen';
import { TabHeader } from '../../ui/layout/ScreenHeader';
import { Text } from '../../ui/Text';
import { OwnershipNotice } from '../search/OwnershipNotice';
import { SearchBar } from '../search/SearchBar';
import { SearchFooter } from '../search/SearchFooter';

const FEATURES = [
  { id: 'ownership', form: 'globular', icon: 'check-bold', tone: 'primary' },
  { id: 'growth', form: 'rosette', icon: 'camera', tone: 'warning' },
  { id: 'watering', form: 'mesemb', icon: 'water', tone: 'water' },
] as const;

function FeatureRow({ id, form, icon, tone }: (typeof FEATURES)[number]): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={styles.feature}>
      <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
        <GrowthFormImage form={form} size={80} />
        <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
          <Icon name={icon} size={16} color="onPrimary" />
        </View>
      </View>
      <View style={[styles.texts, { flexBasis: 150 * fontScale }]}>
        <Text variant="button">{t(`welcome.${id}.title`)}</Text>
        <Text variant="callout" color="textSecondary">
          {t(`welcome.${id}.message`)}
        </Text>
      </View>
    </View>
  );
}

function Welcome(): ReactElement {
  const { t } = useTranslation();
  const openNewPlantForm = useOpenNewPlantForm();
  const hasRecords = useHasRecords();
  return (
    <ScreenContent>
      {hasRecords && <BackupPrompt />}
      <View style={styles.introduction}>
        <Text variant="title" role="heading">
          {t('plants.emptyTitle')}
        </Text>
        <Text color="textSecondary">{t('plants.emptyMessage')}</Text>
      </View>
      <RowCard>
        {FEATURES.map((feature) => (
          <FeatureRow key={feature.id} {...feature} />
        ))}
      </RowCard>
      <View style={styles.actions}>
        <Button icon="plus" label={t('plants.add')} onPress={openNewPlantForm} />
        <ImportButton />
      </View>
    </ScreenContent>
  );
}

function WishSearchResults({ searchText }: { searchText: string }): ReactElement {
  return (
    <ScreenContent>
      <View>
        <OwnershipNotice ownershipResult={determineOwnership([])} searchText={searchText} />
        <SearchFooter ownershipStatus="notOwned" searchText={searchText} />
      </View>
    </ScreenContent>
  );
}

/** The search field appears once there is a wish to find. */
export function EmptyCollection(): ReactElement {
  const { t } = useTranslation();
  const links = useCollectionLinks();
  const isFocused = useIsFocused();
  const openNewPlantForm = useOpenNewPlantForm();
  const hasWishes = useWishes().length > 0;
  const searchText = useSearchStore((state) => state.searchText);
  const isSearching = searchText !== null;

  useBackButton(isFocused && isSearching, () => setSearchText(null));

  return (
    <>
      <TabHeader title={t('plants.title')}>
        <View style={styles.headerButtons}>
          <IconButton {...links.seeds} />
          <IconButton {...links.wishlist} />
          <IconButton
            variant="filled"
            icon="plus"
            label={t('plants.new')}
            onPress={openNewPlantForm}
          />
        </View>
      </TabHeader>
      {(hasWishes || isSearching) && <SearchBar accessory={null} />}
      {searchText?.trim() ? <WishSearchResults searchText={searchText} /> : <Welcome />}
    </>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', gap: 8 },
  introduction: { gap: 4, paddingTop: 12 },
  feature: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 16, padding: 12 },
  tile: { padding: 2, borderRadius: RADII.field },
  badge: { position: 'absolute', right: -5, bottom: -5, padding: 6, borderRadius: RADII.round },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actions: { gap: 4 },
});
