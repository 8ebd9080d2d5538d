import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LABEL_COLORS, LABEL_FORMATS, type LabelSize } from '../../constants/labels';
import { PRINT_LINE_HEIGHT } from '../../utils/documents/fitFontSize';
import { createLabelContent, LABEL_TEXT_GAP } from '../../utils/documents/labelLayout';
import type { Plant } from '../../utils/domain/plants/plant';
import { PlantName } from '../shared/PlantName';
import { Text } from '../ui/Text';

interface LabelPreviewProps {
  plant: Plant;
  labelSize: LabelSize;
}

const PREVIEW_SCALE = 1.5;

function getFontStyle(printedFontSize: number): {
  fontSize: number;
  lineHeight: number;
  color: string;
} {
  const fontSize = printedFontSize * PREVIEW_SCALE;
  return { fontSize, lineHeight: fontSize * PRINT_LINE_HEIGHT, color: LABEL_COLORS.ink };
}

/** An enlarged picture of the printed label, so it follows neither the theme nor the text size. */
export const LabelPreview = memo(function LabelPreview({
  plant,
  labelSize,
}: LabelPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { nameFontSize, details, detailsFontSize, qrCode } = createLabelContent(
    plant,
    labelSize,
    t,
  );
  const { width, height, textWidth, padding, qrCodeSize } = LABEL_FORMATS[labelSize];
  return (
    <View
      accessible
      style={[styles.label, { width: width * PREVIEW_SCALE, height: height * PREVIEW_SCALE }]}
    >
      <View
        style={[
          styles.texts,
          { width: textWidth * PREVIEW_SCALE, marginLeft: padding * PREVIEW_SCALE },
        ]}
      >
        <PlantName
          plant={plant}
          numberOfLines={0}
          allowFontScaling={false}
          style={getFontStyle(nameFontSize)}
        />
        {details !== '' && (
          <Text allowFontScaling={false} style={getFontStyle(detailsFontSize)}>
            {details}
          </Text>
        )}
      </View>
      <Svg
        style={styles.qrCode}
        width={qrCodeSize * PREVIEW_SCALE}
        height={qrCodeSize * PREVIEW_SCALE}
        viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}
      >
        <Path d={qrCode.path} fill={LABEL_COLORS.ink} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: LABEL_COLORS.cutLine,
    backgroundColor: LABEL_COLORS.paper,
  },
  texts: { gap: LABEL_TEXT_GAP * PREVIEW_SCALE },
  qrCode: { marginHorizontal: 'auto' },
});
