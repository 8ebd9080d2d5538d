import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp } from 'react-native';
import type { GrowthForm } from '../../utils/domain/plants/growthForm';

const IMAGE_SOURCES: Record<GrowthForm, number> = {
  caudex: require('../../../assets/growth-forms/caudex.png'),
  columnar: require('../../../assets/growth-forms/columnar.png'),
  globular: require('../../../assets/growth-forms/globular.png'),
  mesemb: require('../../../assets/growth-forms/mesemb.png'),
  pad: require('../../../assets/growth-forms/pad.png'),
  rosette: require('../../../assets/growth-forms/rosette.png'),
  seedling: require('../../../assets/growth-forms/seedling.png'),
  shrub: require('../../../assets/growth-forms/shrub.png'),
  spiky: require('../../../assets/growth-forms/spiky.png'),
  trailing: require('../../../assets/growth-forms/trailing.png'),
};

interface GrowthFormImageProps {
  form: GrowthForm;
  /** The width and height. By default the drawing is centred in its parent. */
  size?: DimensionValue;
  style?: StyleProp<ImageStyle>;
}

/** A decorative drawing of a potted plant. */
export function GrowthFormImage({
  form,
  size = '100%',
  style,
}: GrowthFormImageProps): ReactElement {
  return (
    <Image
      testID={`growth-form-${form}`}
      source={IMAGE_SOURCES[form]}
      contentFit="contain"
      recyclingKey={form}
      cachePolicy="memory"
      accessible={false}
      style={[{ width: size, height: size }, style]}
    />
  );
}
