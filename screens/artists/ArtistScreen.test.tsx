import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { addDaysToDate } from '../../domain/dates';
import {
  buildAlbum,
  buildArtist,
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildSlot,
  buildTimeRange,
  TEST_TODAY,
} from '../../test/builders';
import { renderApp, restartApp, settleApp } from '../../test/renderApp';

const ARTIST_PATH = 'artists/artist-1';

function buildShowOn(date, title = 'Tour date') {
  const times = buildTimeRange(date);
  const lineup = [buildSlot({ id: `slot-${date}`, ...times })];
  return buildPerformance({ id: date, title, lineup, ...times });
}

test('shows each member with their role', async () => {
  const artist = buildArtist({ members: [{ name: 'Ines', role: 'Vocals' }] });

  await renderApp(ARTIST_PATH, { catalog: { artists: [artist] } });

  expect(screen.getByRole('listitem')).toHaveTextContent(/Ines.*Vocals/);
});

test('shows the synced shows and albums offline on a first visit', async () => {
  const phone = await renderApp('search', {
    catalog: {
      albums: [buildAlbum()],
      performances: [buildShowOn('2027-05-20', 'Next Week'), buildShowOn('2027-05-12', 'Midweek')],
    },
  });
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await restartApp(phone, ARTIST_PATH);

  expect(screen.getAllByText(/^(Next Week|Slow Ferry|Midweek)$/)).toHaveLength(3);
});

test('lists a gig by the start of the show', async () => {
  const performances = [buildPerformance({ lineup: [buildSlot()] })];

  await renderApp(ARTIST_PATH, { catalog: { performances } });

  expect(screen.getByText('Tonight · 19:30')).toBeVisible();
});

test('lists a festival appearance by the artist’s own set time', async () => {
  const slot = buildSlot({
    startAt: '2027-05-21T19:00:00.000Z',
    endAt: '2027-05-21T19:40:00.000Z',
  });

  await renderApp(ARTIST_PATH, {
    catalog: { festivals: [buildFestival()], performances: [buildFestivalDay({ lineup: [slot] })] },
  });

  expect(screen.getByText('Fri 21 May · 19:00')).toBeVisible();
});

test('reaches an old show behind several pages of upcoming ones', async () => {
  const upcomingShows = range(1, 121).map(dayCount =>
    buildShowOn(addDaysToDate(TEST_TODAY, dayCount)),
  );
  const performances = [...upcomingShows, buildShowOn('2019-03-01', 'First Gig')];

  await renderApp(ARTIST_PATH, { catalog: { performances } });
  await settleApp();

  expect(screen.getByText('First Gig')).toBeVisible();
});

test('shows the not-found state for an unpublished artist', async () => {
  await renderApp(ARTIST_PATH, { catalog: { artists: [buildArtist({ published: false })] } });

  expect(screen.getByText('We can’t find this artist')).toBeVisible();
});
