import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Plant } from '../../utils/domain/plants/plant';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PlantSummary, type PlantSummaryProps } from './PlantSummary';

interface PlantLinkRowProps extends Omit<PlantSummaryProps, 'accessory'> {
  plant: Plant;
}

/** A row that opens the plant's detail screen, also on top of another plant's. */
export function PlantLinkRow(props: PlantLinkRowProps): ReactElement {
  const navigation = useNavigation();
  const openAction = StackActions.push('PlantDetail', { plantId: props.plant.id });
  return (
    <Touchable onPress={() => navigation.dispatch(openAction)}>
      <PlantSummary
        {...props}
        accessory={<Icon name="chevron-right" size={20} color="textSecondary" />}
      />
    </Touchable>
  );
}
