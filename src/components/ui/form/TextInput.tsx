import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
  StyleSheet,
} from 'react-native';
import { MIN_TOUCH_SIZE, TEXT_VARIANTS } from '../../../constants/theme';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { useTextStyle } from '../../../hooks/ui/useTextStyle';
import { useTheme } from '../../../hooks/ui/useTheme';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. Its container draws the focus indicator. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const isStacked = useIsStackedLayout();
  // On iOS, a line height shifts the text of a single-line input off centre.
  const { lineHeight, ...textStyle } = useTextStyle('body');
  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        props.multiline && isStacked && styles.stackedMultiline,
        textStyle,
        { color: colors.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  multiline: { minHeight: 96, maxHeight: 220, paddingTop: 12, textAlignVertical: 'top' },
  stackedMultiline: { minHeight: 176 },
});
