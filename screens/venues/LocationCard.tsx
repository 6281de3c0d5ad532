import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { FilledButton } from '../../components/controls/buttons';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { showErrorToast, showToast } from '../../components/states/toasts';
import { buildMapUrl } from '../../domain/mapUrl';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';
import { useServices } from '../../hooks/useServices';
import type { Venue } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { Card, Column, Fill, Row } from '../../theme/primitives';
import { MapIllustration } from './MapIllustration';

export function LocationCard({ venue }: { venue: Venue }): ReactElement {
  const { system } = useServices();
  const openExternalUrl = useOpenExternalUrl();
  const openMap = (): void => openExternalUrl(buildMapUrl(venue, Platform.OS));

  function copyAddress(): void {
    system.copyText(compact([venue.addressText, venue.city]).join(', ')).then(
      () => showToast('Address copied'),
      () => showErrorToast('Can’t copy the address.'),
    );
  }

  return (
    <Container>
      <Touchable aria-label={`Show ${venue.name} on the map`} onPress={openMap}>
        <MapIllustration />
      </Touchable>
      <Details $gap={12}>
        <Row $gap={8}>
          <Fill>
            <AppText variant="bodyStrong">{venue.addressText}</AppText>
            {venue.city ? (
              <AppText variant="caption" color="textSecondary">
                {venue.city}
              </AppText>
            ) : null}
          </Fill>
          <IconButton
            icon="content-copy"
            label="Copy address"
            color="textSecondary"
            onPress={copyAddress}
          />
        </Row>
        <FilledButton icon="map-marker" label="Open in Maps" onPress={openMap} />
      </Details>
    </Container>
  );
}

const Container = styled(Card)`
  padding: 0;
  overflow: hidden;
`;

const Details = styled(Column)`
  padding: 12px;
`;
