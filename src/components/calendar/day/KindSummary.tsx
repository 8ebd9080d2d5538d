import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { EntryKind } from '../../../utils/domain/calendar/dayEntries';
import { listCoverPlants } from '../../../utils/domain/locations/location';
import type { Plant } from '../../../utils/domain/plants/plant';
import { PlantCover } from '../../shared/PlantCover';
import { Icon, type IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { getKindAppearance } from '../entryKinds';

interface KindSummaryProps {
  kind: EntryKind;
  title: string;
  /** The row shows the covers of up to three of these plants. */
  plants: Plant[];
  trailingIcon: IconName;
  /** The lines below the title. */
  children: ReactNode;
}

/** The content of a row that stands for one kind of entry on a grouped day. */
export function KindSummary({
  kind,
  title,
  plants,
  trailingIcon,
  children,
}: KindSummaryProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.row}>
      {!isStacked && <IconBadge {...getKindAppearance(kind)} size={isCompact ? 32 : 44} />}
      <View style={styles.texts}>
        <Text variant="button">{title}</Text>
        {children}
      </View>
      {!isStacked && (
        <View style={styles.covers}>
          {listCoverPlants(plants, isCompact ? 1 : 3).map((plant) => (
            <View key={plant.id} style={styles.cover}>
              <PlantCover plant={plant} />
            </View>
          ))}
        </View>
      )}
      <Icon name={trailingIcon} size={20} color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  covers: { flexDirection: 'row', paddingRight: 4 },
  cover: {
    width: 38,
    height: 38,
    marginRight: -12,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
}));
