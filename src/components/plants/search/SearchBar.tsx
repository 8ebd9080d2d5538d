import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { setSearchText, useSearchStore } from '../../../hooks/stores/useSearchStore';
import { CancelButton } from '../../ui/CancelButton';
import { SearchField } from '../../ui/form/SearchField';

/** `accessory` is beside the field while the search is closed. */
export function SearchBar({ accessory }: { accessory: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const searchText = useSearchStore((state) => state.searchText);
  const isSearching = searchText !== null;

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText(null);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.searchField}>
        <SearchField
          placeholder={t('plants.searchPlaceholder')}
          value={searchText ?? ''}
          isActive={isSearching}
          onChangeText={setSearchText}
          onFocus={() => setSearchText(searchText ?? '')}
        />
      </View>
      {isSearching ? <CancelButton onPress={closeSearch} /> : accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
  searchField: { flex: 1 },
});
