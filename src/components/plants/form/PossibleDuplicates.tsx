import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useNameMatches } from '../../../hooks/plants/usePlantSearch';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantLinkRow } from '../../shared/PlantLinkRow';
import { StatusBadge } from '../../shared/StatusBadge';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';

const VISIBLE_MATCH_COUNT = 3;

export function PossibleDuplicates({
  ignoredPlantId,
}: {
  ignoredPlantId: string | undefined;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeAccessionNumber } = usePlantFormatters();
  const { control } = useFormContext<PlantFormValues>();
  const [name, variety, fieldNumber] = useWatch({
    control,
    name: ['name', 'variety', 'fieldNumber'],
  });
  const matches = useNameMatches({ name, variety, fieldNumber }).filter(
    ({ plant }) => plant.id !== ignoredPlantId,
  );

  function describePlant(plant: Plant): string {
    const date = plant.purchaseDate && formatDate(plant.purchaseDate, 'shortMonthYear');
    return joinDetails([
      describeAccessionNumber(plant),
      plant.location,
      date && t('plantForm.boughtIn', { date }),
    ]);
  }

  if (matches.length === 0) return null;
  return (
    <View style={styles.box}>
      <LiveText variant="label" color="warning" style={styles.text}>
        {t('plantForm.possibleDuplicates')}
      </LiveText>
      {matches.slice(0, VISIBLE_MATCH_COUNT).map(({ plant }) => (
        <PlantLinkRow
          key={plant.id}
          isCompact
          plant={plant}
          lead={!isActiveStatus(plant.status) && <StatusBadge status={plant.status} />}
          details={describePlant(plant)}
        />
      ))}
      {matches.length > VISIBLE_MATCH_COUNT && (
        <Text variant="caption" color="warning" style={styles.text}>
          {t('common.andMore', { count: matches.length - VISIBLE_MATCH_COUNT })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingVertical: 8, borderRadius: RADII.field, backgroundColor: colors.warningTint },
  text: { paddingHorizontal: 12, paddingVertical: 2 },
}));
