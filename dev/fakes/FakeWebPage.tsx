import type { ReactElement } from 'react';
import styled, { ThemeProvider } from 'styled-components/native';
import { Artwork } from '../../components/artwork/Artwork';
import { OutlineButton } from '../../components/controls/buttons';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Column } from '../../theme/primitives';
import { lightTheme } from '../../theme/themes';

const URLS_BY_LINK_LABEL = {
  'Follow a link': 'https://checkout.example.com/basket',
  'Pay in another app': 'examplepay://pay?order=1',
};

/** Stands in for the page at `url`, with links that exercise the history and a payment hand-off. */
export function FakeWebPage({
  url,
  onFollowLink,
}: {
  url: string;
  onFollowLink: (url: string) => void;
}): ReactElement {
  return (
    <ThemeProvider theme={lightTheme}>
      <Page contentContainerStyle={{ gap: 16, padding: SCREEN_MARGIN }}>
        <Artwork id={url} name="" imageUrl={null} aspectRatio={16 / 9} />
        <Column $gap={4}>
          <AppText variant="heading">Stand-in page</AppText>
          <AppText color="textSecondary">A phone would load this address:</AppText>
          <AppText variant="captionStrong">{url}</AppText>
        </Column>
        {Object.entries(URLS_BY_LINK_LABEL).map(([label, linkUrl]) => (
          <OutlineButton key={label} label={label} onPress={() => onFollowLink(linkUrl)} />
        ))}
      </Page>
    </ThemeProvider>
  );
}

const Page = styled.ScrollView`
  background-color: ${({ theme }) => theme.colors.surface};
`;
