import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// By default FlashList follows a visible row when it moves, which scrolls the list after a sort.
const POSITION_TRACKING = { disabled: true };

/** A virtualized list whose end stays clear of the home indicator. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      maintainVisibleContentPosition={POSITION_TRACKING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
      {...props}
    />
  );
}
