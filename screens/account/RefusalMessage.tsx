import type { ReactElement } from 'react';
import { Icon } from '../../components/controls/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../../theme/AppText';
import { Row } from '../../theme/primitives';

/** An error that concerns a whole form. */
export function RefusalMessage({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row $gap={8}>
      <Icon name="alert-circle-outline" size={20} color="error" />
      <AppText role="alert" variant="caption" color="error">
        {message}
      </AppText>
    </Row>
  );
}
