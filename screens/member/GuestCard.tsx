import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import styled from 'styled-components/native';
import { Artwork } from '../../components/artwork/Artwork';
import { FilledButton } from '../../components/controls/buttons';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectRecentAlbums } from '../../store/albums/albumSelectors';
import { GUEST_PROMPT, openSignInPrompt } from '../../store/session/signInPromptSlice';
import { AppText } from '../../theme/AppText';
import { Card, Column, Fill, Row } from '../../theme/primitives';

const COVER_COUNT = 4;

/** Invites a guest to sign in, below a strip of the newest covers. */
export function GuestCard(): ReactElement {
  const dispatch = useAppDispatch();
  const albums = useAppSelector(
    state =>
      selectRecentAlbums(state)
        .filter(album => album.coverUrl)
        .slice(0, COVER_COUNT),
    shallowEqual,
  );

  return (
    <Container>
      {albums.length === COVER_COUNT && (
        <Row>
          {albums.map(({ id, title, coverUrl }) => (
            <Fill key={id}>
              <Artwork id={id} name={title} imageUrl={coverUrl} shape="square" />
            </Fill>
          ))}
        </Row>
      )}
      <Body $gap={16}>
        <Column $gap={4}>
          <AppText role="heading" variant="heading">
            Make the scene yours
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Save artists and shows, plan your festival days, and know when a time changes.
          </AppText>
        </Column>
        <FilledButton label="Sign in" onPress={() => dispatch(openSignInPrompt(GUEST_PROMPT))} />
      </Body>
    </Container>
  );
}

const Container = styled(Card)`
  padding: 0;
  overflow: hidden;
`;

const Body = styled(Column)`
  padding: 16px;
`;
