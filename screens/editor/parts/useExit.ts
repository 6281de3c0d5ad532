import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Leaves the screen one render after `exitScreen`, so that `isExiting` can lift its discard guard. */
export function useExit(): { isExiting: boolean; exitScreen: (action: NavigationAction) => void } {
  const navigation = useAppNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction>();
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);
  return { isExiting: exitAction !== undefined, exitScreen: setExitAction };
}
