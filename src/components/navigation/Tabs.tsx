import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CalendarFilterScreen } from '../calendar/CalendarFilterScreen';
import { CalendarScreen } from '../calendar/CalendarScreen';
import { InsightsScreen } from '../insights/InsightsScreen';
import { PlantListScreen } from '../plants/list/PlantListScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { LanguageScreen } from '../settings/LanguageScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type {
  CalendarStackParams,
  PlantsStackParams,
  SettingsStackParams,
  TabParams,
} from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const PlantsStack = createNativeStackNavigator<PlantsStackParams>();
const CalendarStack = createNativeStackNavigator<CalendarStackParams>();
const SettingsStack = createNativeStackNavigator<SettingsStackParams>();

const SCREEN_OPTIONS = { headerShown: false };

function PlantsTab(): ReactElement {
  return (
    <PlantsStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <PlantsStack.Screen name="PlantList" component={PlantListScreen} />
      <PlantsStack.Screen name="Insights" component={InsightsScreen} />
    </PlantsStack.Navigator>
  );
}

function CalendarTab(): ReactElement {
  return (
    <CalendarStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <CalendarStack.Screen name="Calendar" component={CalendarScreen} />
      <CalendarStack.Screen name="CalendarFilter" component={CalendarFilterScreen} />
    </CalendarStack.Navigator>
  );
}

function SettingsTab(): ReactElement {
  return (
    <SettingsStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <SettingsStack.Screen name="Settings" component={SettingsScreen} />
      <SettingsStack.Screen name="Language" component={LanguageScreen} />
      <SettingsStack.Screen name="About" component={AboutScreen} />
    </SettingsStack.Navigator>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="PlantsTab" component={PlantsTab} />
      <Tab.Screen name="CalendarTab" component={CalendarTab} />
      <Tab.Screen name="SettingsTab" component={SettingsTab} />
    </Tab.Navigator>
  );
}
