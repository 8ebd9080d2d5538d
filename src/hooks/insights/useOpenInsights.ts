import { useNavigation } from '@react-navigation/native';

export function useOpenInsights(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'PlantsTab', params: { screen: 'Insights' } });
}
