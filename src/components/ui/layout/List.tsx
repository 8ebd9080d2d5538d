import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// By default FlashList follows a visible row when it moves, which scrolls the list after a sort.
const POSITION_TRACKING = { disabled: true };
// By default FlashList fills the first screen two rows at a time, with a layout pass after each.
const INITIAL_BATCH = { initialDrawBatchSize: 10 };
/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;

export interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'CellRendererComponent' | 'onLoad'
> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * A layout event can arrive after `data` has shrunk below the cell's `index`. FlashList, up to at
 * least 2.3.3, then throws outside any error boundary. Remove this when it checks the index.
 */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

/** A virtualized list. The end of a vertical one stays clear of the home indicator. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <FlashList
      CellRendererComponent={Cell}
      overrideProps={INITIAL_BATCH}
      // Rows outside the viewport must not delay the first frame.
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      onLoad={() => setIsLoaded(true)}
      maintainVisibleContentPosition={POSITION_TRACKING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingBottom: props.horizontal ? 0 : insets.bottom + 24 }}
      {...props}
    />
  );
}
