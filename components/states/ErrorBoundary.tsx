import { Component, type PropsWithChildren, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Screen } from '../../theme/primitives';
import { MessageState } from './MessageState';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Runs before `children` are rendered again. */
  onRestart: () => void;
}

/** Replaces `children` with a recovery screen when rendering them throws. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  restartChildren = (): void => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <CenteredScreen>
        <MessageState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your favorites, timetable and tickets are safe."
          action={{ label: 'Start again', onPress: this.restartChildren }}
        />
      </CenteredScreen>
    );
  }
}

const CenteredScreen = styled(Screen)`
  justify-content: center;
`;
