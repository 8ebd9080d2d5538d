import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX, PLANT_LINK_PATH } from '../../constants/links';
import type { RootStackParams } from './routes';

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Puts the tabs below a screen that a link opens, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { PlantsTab: { screens: { PlantList: '' } } } },
      PlantLink: `${PLANT_LINK_PATH}/:originalPlantId`,
    },
  },
};
