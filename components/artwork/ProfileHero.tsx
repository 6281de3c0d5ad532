import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { getTitleVariant } from '../../theme/metrics';
import { Inset } from '../../theme/primitives';
import type { ArtworkSubject } from './Artwork';
import { HeroArtwork } from './HeroArtwork';

export const PROFILE_HERO_HEIGHT = 340;

/** The top of Artist and Venue: a photo that fades out behind `overline` and the name. */
export function ProfileHero({
  overline,
  ...subject
}: ArtworkSubject & { overline: string }): ReactElement {
  return (
    <>
      <HeroArtwork {...subject} hasInitials height={PROFILE_HERO_HEIGHT} />
      <Heading>
        {overline ? (
          <AppText variant="label" color="textSecondary">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant={getTitleVariant(subject.name)}>
          {subject.name}
        </AppText>
      </Heading>
    </>
  );
}

const Heading = styled(Inset)`
  margin: -36px 0 12px;
`;
