import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlants } from '../../../hooks/plants/usePlants';
import { findPlantByAccessionNumber } from '../../../utils/domain/plants/accessionNumber';
import { getFullName } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { TextField } from '../../ui/form/TextField';
import { Icon } from '../../ui/Icon';
import { SectionHeader } from '../../ui/layout/Section';
import { LiveText } from '../../ui/LiveText';
import { Touchable } from '../../ui/Touchable';

interface RepeatedNumberWarningProps {
  accessionNumber: string;
  plantId: string | undefined;
}

function RepeatedNumberWarning({
  accessionNumber,
  plantId,
}: RepeatedNumberWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const otherPlants = usePlants().filter(({ id }) => id !== plantId);
  const otherPlant = findPlantByAccessionNumber(otherPlants, accessionNumber);
  if (!otherPlant) return null;
  return (
    <LiveText variant="caption" color="warning">
      {t('plantForm.repeatedAccessionNumber', { name: getFullName(otherPlant) })}
    </LiveText>
  );
}

export function MoreDetailsFields({ plantId }: { plantId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlantFormValues>();
  const accessionNumber = useWatch({ control, name: 'accessionNumber' });
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('plantForm.moreDetails')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SectionHeader
          title={t('plantForm.moreDetails')}
          detail={
            accessionNumber && !isExpanded
              ? t('plants.accessionNumber', { number: accessionNumber })
              : undefined
          }
          action={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded && (
        <>
          <TextField
            name="accessionNumber"
            label={t('fields.accessionNumber')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <RepeatedNumberWarning accessionNumber={accessionNumber ?? ''} plantId={plantId} />
          <TextField
            name="fieldNumber"
            label={t('fields.fieldNumber')}
            placeholder={t('plantForm.fieldNumberPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            name="locality"
            label={t('fields.locality')}
            placeholder={t('plantForm.localityPlaceholder')}
            autoCorrect={false}
          />
          <TextField
            name="seller"
            label={t('fields.seller')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </>
      )}
    </>
  );
}
