import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plant } from '../../utils/domain/plants/plant';
import { Button, type ButtonProps } from '../ui/Button';

interface StartRoundButtonProps extends Pick<ButtonProps, 'size' | 'isDisabled' | 'style'> {
  duePlants: Plant[];
}

export function StartRoundButton({
  duePlants,
  ...buttonProps
}: StartRoundButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={duePlants.length > 0 ? 'filled' : 'tinted'}
      tone="water"
      icon="watering-can-outline"
      label={t('round.start')}
      onPress={() =>
        navigation.navigate('WateringRound', { plantIds: duePlants.map(({ id }) => id) })
      }
      {...buttonProps}
    />
  );
}
