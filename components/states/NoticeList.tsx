import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { dismissNotice, selectNotices, type Notice } from '../../store/noticesSlice';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';
import { TextButton } from '../controls/buttons';
import { IconButton } from '../controls/IconButton';
import { showToast } from './toasts';

function NoticeCard({ id, title, message, typedText }: Notice): ReactElement {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  return (
    <Container role="alert">
      <Body>
        <AppText variant="captionStrong" color="warning">
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
        {typedText ? (
          <>
            <AppText variant="caption" color="textSecondary" selectable>
              {typedText}
            </AppText>
            <TextButton
              label="Copy what you typed"
              color="warning"
              onPress={() => void system.copyText(typedText).then(() => showToast('Copied'))}
            />
          </>
        ) : null}
      </Body>
      <IconButton
        icon="close"
        label={`Dismiss: ${title}`}
        color="warning"
        onPress={() => dispatch(dismissNotice(id))}
      />
    </Container>
  );
}

/** Every notice that the member has not dismissed. Put it inside scrolling content. */
export function NoticeList(): ReactElement[] {
  return useAppSelector(selectNotices).map(notice => <NoticeCard key={notice.id} {...notice} />);
}

const Container = styled(Row)`
  align-items: flex-start;
  margin: 4px ${SCREEN_MARGIN}px 8px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.warningSurface};
`;

const Body = styled(Fill)`
  align-items: flex-start;
  padding: 12px 0 12px 12px;
`;
