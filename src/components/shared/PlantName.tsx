import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import { SystemFontContext } from '../../hooks/ui/useTextStyle';
import { formatBotanicalName } from '../../utils/domain/names/formatBotanicalName';
import type { PlantFields } from '../../utils/domain/plants/plant';
import { Text, type TextProps } from '../ui/Text';

interface PlantNameProps extends TextProps {
  plant: Pick<PlantFields, 'name' | 'variety'>;
}

/** Sets a name botanically. Latin text keeps the serif font in every language. */
export function PlantName({ plant, ...textProps }: PlantNameProps): ReactElement {
  return (
    <SystemFontContext value={false}>
      <Text variant="plantName" numberOfLines={2} {...textProps}>
        {formatBotanicalName(plant).map(({ text, isItalic }, index) => (
          <NativeText key={index} style={isItalic && styles.italic}>
            {text}
          </NativeText>
        ))}
      </Text>
    </SystemFontContext>
  );
}

const styles = StyleSheet.create({ italic: { fontFamily: FONT_FAMILIES.serifItalic } });
