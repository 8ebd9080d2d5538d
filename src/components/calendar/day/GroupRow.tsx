import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { type EntryGroup, listGroupPlants } from '../../../utils/domain/calendar/dayEntries';
import { groupPlantsByLocation } from '../../../utils/domain/locations/location';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { KindSummary } from './KindSummary';

const MAX_NAMED_LOCATION_COUNT = 2;

interface GroupRowProps {
  group: EntryGroup;
  isExpanded: boolean;
  onToggle: () => void;
}

export function GroupRow({ group, isExpanded, onToggle }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const { collator } = useFormatters();
  const plants = useMemo(() => listGroupPlants(group), [group]);
  const locations = useMemo(
    () => groupPlantsByLocation(plants, collator).flatMap(({ location }) => location ?? []),
    [plants, collator],
  );
  const title = t(`calendar.group.${group.kind}`, { total: group.entries.length });
  const locationsText =
    locations.length > MAX_NAMED_LOCATION_COUNT
      ? t('calendar.locationCount', { count: locations.length })
      : locations.join(t('common.listSeparator'));

  return (
    <Touchable
      isRepeatable
      aria-label={joinDetails([title, locationsText])}
      aria-expanded={isExpanded}
      onPress={() => onToggle()}
    >
      <KindSummary
        kind={group.kind}
        title={title}
        plants={plants}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
      >
        {locations.length > 0 && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {locationsText}
          </Text>
        )}
      </KindSummary>
    </Touchable>
  );
}
