import { useAppNavigation } from '../../hooks/useAppNavigation';

export function useOpenCalendar(): (date: string) => void {
  const navigation = useAppNavigation();
  return date => navigation.navigate('Tabs', { screen: 'Calendar', params: { date } });
}
