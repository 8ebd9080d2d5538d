import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { setSearchText, useSearchStore } from '../../../hooks/stores/useSearchStore';
import { CancelButton } from '../../ui/CancelButton';
import { SearchField } from '../../ui/form/SearchField';
import { FilterChips } from './FilterChips';

/** Stays visible during multi-select, so that the list does not move under a long press. */
export function SearchAndFilters(): ReactElement {
  const { t } = useTranslation();
  const searchText = useSearchStore((state) => state.searchText);
  const isSearching = searchText !== null;

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText(null);
  }

  return (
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
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  searchingControls: { paddingTop: 8 },
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  searchField: { flex: 1 },
});
