import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverdueText } from '../../../hooks/calendar/useOverdueText';
import { useLogDescription } from '../../../hooks/care/useLogDescription';
import type { SingleEntry } from '../../../utils/domain/calendar/dayEntries';
import { PlantName } from '../../shared/PlantName';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { getKindLabel } from '../entryKinds';
import { KindSummary } from './KindSummary';

/** Has the layout of a `GroupRow`, but a press opens the plant. */
export function SingleEntryRow({ entry }: { entry: SingleEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overdueText = useOverdueText(entry);
  const { kind, plant, careLog } = entry;
  const description = useLogDescription(careLog);
  return (
    <Touchable onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}>
      <KindSummary
        kind={kind}
        title={getKindLabel(kind, t)}
        plants={[plant]}
        trailingIcon="chevron-right"
      >
        <PlantName plant={plant} variant="plantCaption" color="textSecondary" />
        {overdueText !== null && (
          <Text variant="label" color="danger">
            {overdueText}
          </Text>
        )}
        {description !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
        )}
      </KindSummary>
    </Touchable>
  );
}
