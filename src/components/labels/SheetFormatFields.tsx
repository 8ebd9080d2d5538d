import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LABEL_FORMATS, LABEL_SIZES } from '../../constants/labels';
import { useLabelSheetFormat } from '../../hooks/labels/useLabelSheetFormat';
import { useUpdateSettings } from '../../hooks/settings/useSettings';
import { convertToMillimeters } from '../../utils/documents/labelLayout';
import { PaperSizeField } from '../printing/PaperSizeField';
import { Section } from '../ui/layout/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

export function SheetFormatFields(): ReactElement {
  const { t } = useTranslation();
  const sheetFormat = useLabelSheetFormat();
  const { mutate: updateSettings } = useUpdateSettings();
  const { width, height } = LABEL_FORMATS[sheetFormat.labelSize];
  return (
    <>
      <Section label={t('labels.labelSize')}>
        <SegmentedControl
          options={LABEL_SIZES.map((value) => ({ value, label: t(`labels.sizes.${value}.name`) }))}
          value={sheetFormat.labelSize}
          onChange={(labelSize) => updateSettings({ labelSize })}
        />
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {t(`labels.sizes.${sheetFormat.labelSize}.description`, {
            width: convertToMillimeters(width),
            height: convertToMillimeters(height),
          })}
        </Text>
      </Section>
      <PaperSizeField />
    </>
  );
}

const styles = StyleSheet.create({ description: { marginLeft: 2 } });
