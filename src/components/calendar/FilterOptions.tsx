import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPE_ICONS, CARE_TYPES } from '../../constants/careTypes';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useLocationFormatter, useLocations } from '../../hooks/locations/useLocations';
import { ALL_PLANTS_SCOPE, type CalendarFilter } from '../../utils/domain/calendar/calendarFilter';
import { isSameLocation } from '../../utils/domain/locations/location';
import { ChipGroup } from '../ui/form/ChipGroup';
import { RowCard } from '../ui/layout/Card';
import { ListRow, RadioRow } from '../ui/layout/ListRow';
import { Section } from '../ui/layout/Section';
import { OptionSheet } from '../ui/sheet/OptionSheet';

interface FilterOptionsProps {
  filter: CalendarFilter;
  onChange: (changes: Partial<CalendarFilter>) => void;
}

/** The choices above the list of single plants: a care type, all plants, or a location. */
export function FilterOptions({ filter, onChange }: FilterOptionsProps): ReactElement {
  const { t } = useTranslation();
  const formatLocation = useLocationFormatter();
  const { groups } = useLocations();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { scope, careType } = filter;
  const selectedGroup = groups.find(
    ({ location }) => scope.kind === 'location' && isSameLocation(location, scope.location),
  );

  return (
    <View style={styles.options}>
      <ChipGroup
        label={t('calendar.careType')}
        options={[
          { value: null, label: t('calendar.allCare') },
          ...CARE_TYPES.map((type) => ({
            value: type,
            label: t(`careType.${type}`),
            icon: CARE_TYPE_ICONS[type],
          })),
        ]}
        value={careType}
        onChange={(type) => onChange({ careType: type })}
      />
      <Section label={t('plants.title')}>
        <RowCard>
          <RadioRow
            icon="cactus"
            label={t('plants.sections.all')}
            isSelected={scope.kind === 'all'}
            onPress={() => onChange({ scope: ALL_PLANTS_SCOPE })}
          />
          {groups.some(({ location }) => location !== null) && (
            <ListRow
              icon="map-marker-outline"
              label={t('fields.location')}
              value={selectedGroup && formatLocation(selectedGroup.location)}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </RowCard>
      </Section>
      {isSheetOpen && (
        <OptionSheet
          title={t('fields.location')}
          options={groups.map(({ location, plants }) => ({
            value: location,
            label: formatLocation(location),
            description: t('plants.count', { count: plants.length }),
          }))}
          value={selectedGroup?.location}
          onChange={(location = null) => onChange({ scope: { kind: 'location', location } })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
