import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useOpenNewPlantForm } from '../../../hooks/useOpenNewPlantForm';
import { setSearchText, useSearchStore } from '../../../hooks/useSearchStore';
import { setSelection } from '../../../hooks/useSelectionStore';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { CancelButton } from '../../ui/CancelButton';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { TabHeader } from '../../ui/ScreenHeader';
import { SearchField } from '../../ui/SearchField';
import { FilterChips } from './FilterChips';

function TitleBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGallery = useSettings().plantLayout === 'gallery';
  const updateSettings = useUpdateSettings();
  const openNewPlantForm = useOpenNewPlantForm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <TabHeader title={t('plants.title')}>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <IconButton
        icon={isGallery ? 'format-list-bulleted' : 'view-grid-outline'}
        label={isGallery ? t('plants.showList') : t('plants.showGallery')}
        onPress={() => updateSettings.mutate({ plantLayout: isGallery ? 'list' : 'gallery' })}
      />
      <IconButton variant="filled" icon="plus" label={t('plants.new')} onPress={openNewPlantForm} />
      {isMenuOpen && (
        <MenuSheet
          actions={[
            {
              icon: 'checkbox-multiple-marked-circle-outline',
              label: t('selection.start'),
              onPress: () => setSelection([]),
            },
            {
              icon: 'chart-box-outline',
              label: t('insights.title'),
              onPress: () =>
                navigation.navigate('Tabs', {
                  screen: 'PlantsTab',
                  params: { screen: 'Insights' },
                }),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </TabHeader>
  );
}

export function PlantListHeader(): ReactElement {
  const { t } = useTranslation();
  const searchText = useSearchStore((state) => state.searchText);
  const isSearching = searchText !== null;

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText(null);
  }

  return (
    <>
      {!isSearching && <TitleBar />}
      <View style={[styles.controls, isSearching && styles.searchingControls]}>
        <View style={styles.searchLine}>
          <View style={styles.searchField}>
            <SearchField
              placeholder={t('plants.searchPlaceholder')}
              value={searchText ?? ''}
              isActive={isSearching}
              onChangeText={setSearchText}
              onFocus={() => setSearchText(searchText ?? '')}
            />
          </View>
          {isSearching && <CancelButton onPress={closeSearch} />}
        </View>
        {!searchText?.trim() && <FilterChips />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  searchingControls: { paddingTop: 8 },
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  searchField: { flex: 1 },
});
