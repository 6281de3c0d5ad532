import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StackHeader } from '../../../components/layout/headers';
import { MemberGate } from '../../../components/states/gates';
import { MessageState } from '../../../components/states/MessageState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsEditor } from '../../../store/editor/editorSelectors';
import { Screen } from '../../../theme/primitives';

/** Renders `children` for an editor, and for anyone else a screen that says why not. */
export function EditorGate({ children }: PropsWithChildren): ReactNode {
  const navigation = useAppNavigation();
  const isEditor = useAppSelector(selectIsEditor);
  if (isEditor) {
    return children;
  }
  return (
    <Screen>
      <StackHeader title="Editor console" />
      <ScrollView>
        <MemberGate
          icon="pencil-lock-outline"
          title="For editors only"
          message="Sign in with an editor’s account to change the guide."
        >
          <MessageState
            icon="pencil-lock-outline"
            title="For editors only"
            message="Your account can’t change the guide. If you’ve spotted a mistake, tell the editors."
            action={{ label: 'Send feedback', onPress: () => navigation.replace('Feedback') }}
          />
        </MemberGate>
      </ScrollView>
    </Screen>
  );
}
