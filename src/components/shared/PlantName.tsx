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
  ...textProps
}: PlantNameProps): ReactElement {
  const maxFontScale = useMaxFontScale(variant, getFullName(plant));
  const lineLimit = useIsStackedLayout() ? undefined : 2;
  return (
    <SystemFontContext value={false}>
      <Text
        variant={variant}
        numberOfLines={lineLimit}
        maxFontSizeMultiplier={maxFontScale}
        {...textProps}
      >
        {formatBotanicalName(plant).map(({ text, isItalic }, index) =>
          isItalic ? (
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
