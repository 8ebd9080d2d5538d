import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import type { Option } from './Option';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this, the labels of a single row would shrink to visibly different sizes. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** In the stacked layout, limits the text size instead of wrapping, to leave a photo more room. */
  isSingleRow?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  isSingleRow = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const isWrapping = isStacked && !isSingleRow;
  const maxFontScale = isStacked && isSingleRow ? MAX_SINGLE_ROW_FONT_SCALE : MAX_PINNED_FONT_SCALE;
  return (
    <View role="tablist" style={[styles.track, isWrapping && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !isWrapping && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                // A change of weight would resize a wrapping segment under the finger.
                variant={isSelected || isWrapping ? 'button' : 'body'}
                maxFontSizeMultiplier={maxFontScale}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  wrappingTrack: { flexWrap: 'wrap' },
  equalWidth: { flexBasis: 0 },
  touchTarget: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: RADII.field - 3 },
  selected: { backgroundColor: colors.surfaceRaised },
}));
