import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LABEL_COLORS, LABEL_SIZE } from '../../constants/labels';
import {
  createLabelContent,
  LABEL_LINE_HEIGHT,
  LABEL_PADDING,
  QR_CODE_SIZE,
} from '../../utils/documents/labelLayout';
import type { Plant } from '../../utils/domain/plants/plant';
import { PlantName } from '../shared/PlantName';
import { Text } from '../ui/Text';

const PREVIEW_SCALE = 1.5;

function getFontStyle(printedFontSize: number): {
  fontSize: number;
  lineHeight: number;
  color: string;
} {
  const fontSize = printedFontSize * PREVIEW_SCALE;
  return { fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT, color: LABEL_COLORS.ink };
}

/** An enlarged picture of the printed label, so it follows neither the theme nor the text size. */
export const LabelPreview = memo(function LabelPreview({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const { nameFontSize, details, detailsFontSize, qrCode } = createLabelContent(plant, t);
  return (
    <View accessible style={styles.label}>
      <View style={styles.texts}>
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
        width={QR_CODE_SIZE * PREVIEW_SCALE}
        height={QR_CODE_SIZE * PREVIEW_SCALE}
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
    width: LABEL_SIZE.width * PREVIEW_SCALE,
    height: LABEL_SIZE.height * PREVIEW_SCALE,
    paddingHorizontal: LABEL_PADDING * PREVIEW_SCALE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: LABEL_COLORS.cutLine,
    backgroundColor: LABEL_COLORS.paper,
  },
  texts: { flex: 1, gap: 4 },
});
