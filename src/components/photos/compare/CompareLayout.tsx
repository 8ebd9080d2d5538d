import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FRAME_ASPECT_RATIO } from '../../../constants/photos';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { fitAspectRatio, type Size } from '../../../utils/common/geometry';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MeasuredView } from '../../ui/layout/MeasuredView';
import { ScreenFooter } from '../../ui/layout/Screen';

/** Holds the title row and two strips. */
const PANEL_HEIGHT = 200;
const MAX_PANEL_WINDOW_FRACTION = 0.3;

function fitFrame({ width, height }: Size): Size {
  return fitAspectRatio(FRAME_ASPECT_RATIO, { width: width - 2 * SCREEN_MARGIN, height });
}

interface CompareLayoutProps {
  /** `frameSize` is that of a single frame within the screen margins. */
  renderStage: (frameSize: Size, stageSize: Size) => ReactNode;
  title: ReactNode;
  onAlign: () => void;
  /** The controls below `title`. */
  children: ReactNode;
}

/** The panel has a fixed height, so that the photos keep their size and position in every view. */
export function CompareLayout({
  renderStage,
  title,
  onAlign,
  children,
}: CompareLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const panelHeight = Math.min(
    PANEL_HEIGHT,
    useWindowDimensions().height * MAX_PANEL_WINDOW_FRACTION,
  );
  const alignProps = { icon: 'crop-rotate', label: t('compare.align'), onPress: onAlign } as const;
  return (
    <>
      <MeasuredView testID="compare-stage" style={styles.stage}>
        {(stageSize) => renderStage(fitFrame(stageSize), stageSize)}
      </MeasuredView>
      <ScreenFooter>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ height: panelHeight }}
          contentContainerStyle={styles.panel}
        >
          <View style={styles.titleRow}>
            <View style={styles.title}>{title}</View>
            {isCompact ? (
              <IconButton {...alignProps} />
            ) : (
              <Button size="small" variant="tinted" {...alignProps} />
            )}
          </View>
          {children}
        </ScrollView>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { flexGrow: 1, gap: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
