import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { useMaxFontScale } from '../../hooks/ui/useMaxFontScale';
import { SystemFontContext } from '../../hooks/ui/useTextStyle';
import { formatBotanicalName } from '../../utils/domain/names/formatBotanicalName';
import { getFullName, type PlantFields } from '../../utils/domain/plants/plant';
import { Text, type TextProps } from '../ui/Text';

interface PlantNameProps extends TextProps {
  plant: Pick<PlantFields, 'name' | 'variety'>;
}

/** Renders a name with botanical typography. Latin text keeps the serif font in every language. */
export function PlantName({
  plant,
  variant = 'plantName',
  style,
  ...textProps
}: PlantNameProps): ReactElement {
  const maxFontScale = useMaxFontScale(variant, getFullName(plant));
  const lineLimit = useIsStackedLayout() ? undefined : 2;
  const segments = formatBotanicalName(plant);
  // Most names are italic throughout, and then need no nested text.
  const isAllItalic = segments.every(({ isItalic }) => isItalic);
  return (
    <SystemFontContext value={false}>
      <Text
        variant={variant}
        numberOfLines={lineLimit}
        maxFontSizeMultiplier={maxFontScale}
        style={[isAllItalic && styles.italic, style]}
        {...textProps}
      >
        {segments.map(({ text, isItalic }, index) =>
          isItalic && !isAllItalic ? (
            <NativeText key={index} style={styles.italic}>
              {text}
            </NativeText>
          ) : (
            text
          ),
        )}
      </Text>
    </SystemFontContext>
  );
}

const styles = StyleSheet.create({ italic: { fontFamily: FONT_FAMILIES.serifItalic } });
