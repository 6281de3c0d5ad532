import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { StackHeader } from '../../components/layout/headers';
import { KeyboardScreen } from '../../components/layout/KeyboardScreen';
import { MessageState } from '../../components/states/MessageState';
import { NoticeList } from '../../components/states/NoticeList';
import { SessionExpiredCard } from '../../components/states/SessionExpiredCard';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectIsOnline } from '../../store/deviceSlice';
import { FeedbackForm } from './FeedbackForm';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const [isSent, setIsSent] = useState(false);

  return (
    <KeyboardScreen>
      <StackHeader title="Feedback" />
      {isSent ? (
        <ScrollView>
          <SessionExpiredCard />
          <NoticeList />
          <MessageState
            icon="heart-outline"
            title="Thanks"
            message={
              isOnline
                ? 'Your message is on its way to the editors.'
                : 'Your message is saved, and goes out when you’re back online.'
            }
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        </ScrollView>
      ) : (
        <FeedbackForm onSent={() => setIsSent(true)} />
      )}
    </KeyboardScreen>
  );
}
