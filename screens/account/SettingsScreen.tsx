import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { StackHeader } from '../../components/layout/headers';
import { MenuRow } from '../../components/lists/MenuRow';
import { SessionExpiredCard } from '../../components/states/SessionExpiredCard';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUser } from '../../store/member/memberSelectors';
import { GUEST_PROMPT, openSignInPrompt } from '../../store/session/signInPromptSlice';
import { AppText } from '../../theme/AppText';
import { Inset, Screen } from '../../theme/primitives';
import { AccountSettings } from './settings/AccountSettings';
import { AppSettings } from './settings/AppSettings';
import { NotificationSettings } from './settings/NotificationSettings';
import { ProfileCard } from './settings/ProfileCard';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { appVersion } = useServices();
  const user = useAppSelector(selectUser);

  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollView contentContainerStyle={{ paddingTop: 8 }} keyboardShouldPersistTaps="handled">
        {user ? (
          <>
            <SessionExpiredCard />
            <ProfileCard user={user} />
            <NotificationSettings user={user} />
          </>
        ) : (
          <Inset>
            <MenuRow
              icon="account-circle-outline"
              title="Sign in"
              subtitle="For notifications and reminders"
              onPress={() => dispatch(openSignInPrompt(GUEST_PROMPT))}
            />
          </Inset>
        )}
        <AppSettings />
        {user && <AccountSettings />}
        <Version variant="caption" color="textSecondary" align="center" selectable>
          {`Sidestage ${appVersion}`}
        </Version>
        <BottomSpacer />
      </ScrollView>
    </Screen>
  );
}

const Version = styled(AppText)`
  margin-top: 24px;
`;
