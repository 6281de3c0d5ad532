import { DefaultTheme, NavigationContainer, useLinkTo } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { DEEP_LINK_PREFIX } from '../domain/deepLinks';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { SignInSheet } from '../screens/account/SignInSheet';
import { ReminderChooserSheet } from '../screens/reminders/ReminderChooserSheet';
import { clearDeepLink, selectPendingDeepLink } from '../store/deepLinkSlice';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

const linkingWithoutLaunchUrl = { ...linking, getInitialURL: () => null };

/** Opens the links that store code asks for, such as that of a tapped reminder. */
function PendingLinkOpener(): null {
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  const pendingUrl = useAppSelector(selectPendingDeepLink);
  useEffect(() => {
    if (pendingUrl) {
      dispatch(clearDeepLink());
      linkTo(pendingUrl.replace(DEEP_LINK_PREFIX, '/'));
    }
  }, [dispatch, linkTo, pendingUrl]);
  return null;
}

/** After a render error, `isRestart` skips the launch link, which may be what caused it. */
export function AppNavigation({ isRestart }: { isRestart: boolean }): ReactElement {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationColors = {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.accent,
  };

  return (
    <NavigationContainer
      linking={isRestart ? linkingWithoutLaunchUrl : linking}
      theme={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      {isReady && <PendingLinkOpener />}
      <SignInSheet />
      <ReminderChooserSheet />
    </NavigationContainer>
  );
}
