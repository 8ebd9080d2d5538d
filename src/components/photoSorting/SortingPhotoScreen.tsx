import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { ColorSchemeContext } from '../../hooks/ui/useTheme';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../navigation/routes';
import { Screen } from '../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../ui/layout/ScreenHeader';
import { SortingImage } from './SortingImage';

/** The image is decoded at the size of the screen, so further zoom would show no more detail. */
const MAX_ZOOM_SCALE = 3;

/** Shows one photo of a sorting session whole. It is dark in both themes. */
export function SortingPhotoScreen({ route }: RootScreenProps<'SortingPhoto'>): ReactElement {
  const { photo } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen>
        <ScreenHeader
          title={photo.takenAt ? formatDate(photo.takenAt, 'long') : t('photoSorting.noDate')}
          subtitle={photo.originalFileName}
          leading={<BackButton icon="close" />}
        />
        <View style={styles.stage} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
          {layout && (
            <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
              <View style={{ width: layout.width, height: layout.height }}>
                <SortingImage isFullSize photo={photo} />
              </View>
            </ResumableZoom>
          )}
        </View>
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
