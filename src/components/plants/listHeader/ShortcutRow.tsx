import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type Tone } from '../../../constants/theme';
import { useCollectionLinks } from '../../../hooks/plants/useCollectionLinks';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useSeedBatches } from '../../../hooks/seeds/useSeedBatches';
import { useTheme } from '../../../hooks/ui/useTheme';
import { useWishes } from '../../../hooks/wishlist/useWishes';
import { filterActivePlants, isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import { countPlantsByGenus } from '../../../utils/domain/plants/plantFilter';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MIN_TILE_COUNT = 3;

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  summary?: string;
  onPress: () => void;
}

function Shortcut({ icon, tone, label, summary, onPress }: ShortcutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={summary}
      onPress={() => onPress()}
      style={[styles.shortcut, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.texts}>
        <Text variant="calloutStrong" color={tone}>
          {label}
        </Text>
        {summary !== undefined && (
          <Text variant="callout" color={tone}>
            {summary}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} color={tone} />
    </Touchable>
  );
}

/** The narrow form of `Shortcut`, with the label below the icon. */
function ShortcutTile({ icon, tone, label, onPress }: ShortcutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <Text variant="label" color={tone} align="center" style={styles.tileLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

function countLivingGenera(plants: Plant[]): number {
  return countPlantsByGenus(filterActivePlants(plants)).length;
}

/** Returns the shortcuts to the screens that have content, except Insights. */
function useContentShortcuts(): ShortcutProps[] {
  const links = useCollectionLinks();
  const shortcuts: ShortcutProps[] = [];
  if (usePlants().some(({ location, status }) => location && isActiveStatus(status))) {
    shortcuts.push({ ...links.locations, tone: 'water' });
  }
  if (useSeedBatches().length > 0) shortcuts.push({ ...links.seeds, tone: 'primary' });
  if (useWishes().length > 0) shortcuts.push({ ...links.wishlist, tone: 'flower' });
  return shortcuts;
}

/** Links to the screens beside the three tabs. The shortcuts share the width, and wrap. */
export function ShortcutRow(): ReactElement {
  const { t } = useTranslation();
  const links = useCollectionLinks();
  const plants = usePlants();
  const contentShortcuts = useContentShortcuts();
  // Only a shortcut that has the row to itself has room for a summary.
  const hasSummary = contentShortcuts.length === 0;
  const genusCount = useMemo(
    () => (hasSummary ? countLivingGenera(plants) : 0),
    [hasSummary, plants],
  );
  const shortcuts = contentShortcuts.concat({
    ...links.insights,
    tone: 'warning',
    summary: genusCount > 0 ? t('plants.genusCount', { count: genusCount }) : undefined,
  });
  const Control = shortcuts.length < MIN_TILE_COUNT ? Shortcut : ShortcutTile;
  return (
    <View style={styles.row}>
      {shortcuts.map((shortcut) => (
        <Control key={shortcut.icon} {...shortcut} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shortcut: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 15,
    paddingRight: 10,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: 7,
    borderRadius: RADII.field,
  },
  // Makes the tiles equally wide, unless a label needs more.
  tileLabel: { minWidth: 60 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
