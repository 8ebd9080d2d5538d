import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { Plant } from '../../../utils/domain/plants/plant';
import { SnoozeSheet } from '../../care/SnoozeSheet';
import { PlantName } from '../../shared/PlantName';
import { IconButton } from '../../ui/IconButton';
import { PlantActionSheet } from './PlantActionSheet';

interface DetailTopBarProps {
  plant: Plant;
  isOverCover: boolean;
}

/** Floats over the cover, and becomes an opaque header once the cover has scrolled away. */
export function DetailTopBar({ plant, isOverCover }: DetailTopBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState<'actions' | 'snooze' | null>(null);
  const isOverPhoto = isOverCover && plant.coverPhotoId !== null;
  const variant = isOverCover ? 'overlay' : 'muted';

  return (
    <View style={[styles.bar, !isOverCover && styles.opaqueBar, { paddingTop: insets.top + 8 }]}>
      {isOverPhoto && isFocused && <StatusBar style="light" />}
      {isOverPhoto && <View style={[styles.statusBarShade, { height: insets.top }]} />}
      <IconButton
        variant={variant}
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {!isOverCover && <PlantName plant={plant} numberOfLines={1} />}
      </View>
      <IconButton
        variant={variant}
        icon="pencil-outline"
        label={t('plantForm.editTitle')}
        onPress={() => navigation.navigate('PlantForm', { plantId: plant.id })}
      />
      <IconButton
        variant={variant}
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <PlantActionSheet
          plant={plant}
          onSnooze={() => setOpenSheet('snooze')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'snooze' && (
        <SnoozeSheet plantIds={[plant.id]} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  // Keeps the light status bar legible on a bright photo.
  statusBarShade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.5,
    backgroundColor: colors.scrim,
  },
  title: { flex: 1, paddingLeft: 4 },
}));
