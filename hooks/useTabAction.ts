import type { ButtonAction } from '../components/controls/buttons';
import type { TabParams } from '../navigation/routeParams';
import { useAppNavigation } from './useAppNavigation';

/** Returns an empty state's action that closes the pushed screens and opens `tabName`. */
export function useTabAction(label: string, tabName: keyof TabParams): ButtonAction {
  const navigation = useAppNavigation();
  return { label, onPress: () => navigation.popTo('Tabs', { screen: tabName }) };
}
