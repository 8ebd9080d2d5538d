import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import {
  canMoveBack,
  groupByMoveBackDestination,
} from '../../utils/domain/locations/locationChange';
import type { Plant } from '../../utils/domain/plants/plant';
import { RowCard } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { MoveBackSheet } from './MoveBackSheet';

const MAX_NAME_COUNT = 3;

interface MoveBackRowProps {
  plants: Plant[];
  isDisabled: boolean;
}

/** Renders nothing unless one of `plants` came from another location. */
export function MoveBackRow({ plants, isDisabled }: MoveBackRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { collator } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = groupByMoveBackDestination(plants, collator);
  const names = groups.flatMap(({ location }) => location ?? []);
  if (names.length === 0) return null;

  const visibleNames =
    names.length > MAX_NAME_COUNT ? [...names.slice(0, MAX_NAME_COUNT), '…'] : names;
  const location = visibleNames.join(t('common.listSeparator'));
  return (
    <>
      <RowCard style={styles.card}>
        <ListRow
          icon="arrow-u-left-top"
          label={t('locations.moveBack')}
          description={t('locations.destination', { location })}
          isDisabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      {isSheetOpen && (
        <MoveBackSheet
          plantIds={plants.filter(canMoveBack).map(({ id }) => id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 } });
