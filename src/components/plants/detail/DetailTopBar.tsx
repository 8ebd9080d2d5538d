import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SCREEN_MARGIN, TEXT_VARIANTS } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { countTextLines } from '../../../utils/documents/fitFontSize';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import { SnoozeSheet } from '../../care/SnoozeSheet';
import { PlantName } from '../../shared/PlantName';
import { IconButton } from '../../ui/IconButton';
import { MeasuredView } from '../../ui/layout/MeasuredView';
import { PlantActionSheet } from './PlantActionSheet';

/** Excludes the status bar and `children`. */
export const TOP_BAR_HEIGHT = 60;

/** Keeps the light status bar legible on a bright photo. */
function StatusBarGradient(): ReactElement {
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={styles.gradient}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={0.55} />
            <Stop offset="1" stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Both fit in `TOP_BAR_HEIGHT`. */
const REGULAR_NAME_PROPS = { variant: 'plantName', numberOfLines: 2 } as const;
const LONG_NAME_PROPS = { variant: 'plantCaption', numberOfLines: 3 } as const;

function TopBarName({ plant, width }: { plant: Plant; width: number }): ReactElement {
  const lineCount = countTextLines(getFullName(plant), width, TEXT_VARIANTS.plantName.fontSize);
  const nameProps =
    lineCount > REGULAR_NAME_PROPS.numberOfLines ? LONG_NAME_PROPS : REGULAR_NAME_PROPS;
  // Between three buttons, scaled text would be cut within the genus.
  return <PlantName plant={plant} maxFontSizeMultiplier={1} {...nameProps} />;
}

interface DetailTopBarProps {
  plant: Plant;
  isOverCover: boolean;
  /** Pinned below the buttons. */
  children: ReactNode;
}

/** Floats over the cover, and becomes an opaque header once the cover has scrolled away. */
export function DetailTopBar({ plant, isOverCover, children }: DetailTopBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState<'actions' | 'snooze' | null>(null);
  const isOverPhoto = isOverCover && plant.coverPhotoId !== null;
  const coverVariant = isOverPhoto ? 'overlay' : 'surface';
  const variant = isOverCover ? coverVariant : 'muted';

  return (
    <View style={[styles.bar, !isOverCover && styles.opaqueBar, { paddingTop: insets.top }]}>
      {isOverPhoto && isFocused && <StatusBar style="light" />}
      {isOverPhoto && <StatusBarGradient />}
      <View style={styles.buttons}>
        <IconButton
          variant={variant}
          icon="chevron-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <MeasuredView style={styles.title}>
          {({ width }) => !isOverCover && <TopBarName plant={plant} width={width} />}
        </MeasuredView>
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
      </View>
      {children}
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
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  title: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginLeft: 4,
    pointerEvents: 'box-none',
  },
}));
