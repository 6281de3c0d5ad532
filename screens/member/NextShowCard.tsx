import type { ReactElement } from 'react';
import { Artwork } from '../../components/artwork/Artwork';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { formatShowStart } from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectNextShow } from '../../store/account/ticketSelectors';
import { selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Card, Fill, Row } from '../../theme/primitives';

/** Opens the member's next show, or the calendar when they have none. */
export function NextShowCard(): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const show = useAppSelector(selectNextShow);

  function openShow(): void {
    if (show) {
      navigation.navigate('Performance', { performanceId: show.performanceId });
    } else {
      navigation.navigate('Tabs', { screen: 'Calendar' });
    }
  }

  return (
    <Touchable onPress={openShow}>
      <Card>
        <Row $gap={12}>
          <Artwork
            id={show?.performanceId ?? 'next-show'}
            name={show?.performance.title ?? ''}
            imageUrl={show?.performance.artworkUrl ?? null}
            width={68}
          />
          <Fill>
            <AppText variant="label" color="textSecondary">
              Your next show
            </AppText>
            <AppText variant="heading" numberOfLines={2}>
              {show?.performance.title ?? 'None yet'}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {show
                ? joinDetails(formatShowStart(show.performance, today), show.seatText)
                : 'See what’s on'}
            </AppText>
          </Fill>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      </Card>
    </Touchable>
  );
}
