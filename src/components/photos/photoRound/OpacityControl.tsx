import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useCameraOptionsStore } from '../../../hooks/stores/useCameraOptionsStore';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { Icon } from '../../ui/Icon';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';

export function OpacityControl(): ReactElement {
  const { t } = useTranslation();
  const { overlayPercentage } = useCameraOptionsStore();
  return (
    <View style={styles.row}>
      {useIsStackedLayout() ? (
        <Icon name="circle-opacity" color="textSecondary" />
      ) : (
        <Text aria-hidden variant="caption" color="textSecondary">
          {t('photoRound.lastPhoto')}
        </Text>
      )}
      <Slider
        label={t('photoRound.opacity')}
        value={overlayPercentage}
        maxValue={100}
        valueText={t('common.percentage', { percentage: overlayPercentage })}
        accessibilityStep={10}
        onChange={(value) => useCameraOptionsStore.setState({ overlayPercentage: value })}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
  slider: { flex: 1 },
});
