import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay, range } from 'es-toolkit';
import { buildArtist, buildPerformance } from '../../test/builders';
import { enterText, pressControl, renderApp, restartApp, settleApp } from '../../test/renderApp';

const FIELD_LABEL = 'Shows, artists, venues';

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getSentQueries({ network }) {
  return network.requests
    .filter(request => request.path === '/search')
    .map(request => request.query.get('q'));
}

function delayResponses({ network, server }, delayMs) {
  network.handleRequest = async request => {
    await delay(delayMs);
    return server.handleRequest(request);
  };
}

test('sends only the text that stayed unchanged for 300 ms', async () => {
  const phone = await renderApp('search');

  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), 'cl');
  await advanceTime(299);
  await enterText(FIELD_LABEL, 'c');

  expect(getSentQueries(phone)).toEqual(['c']);
});

test('sends nothing for white space', async () => {
  const phone = await renderApp('search');

  await enterText(FIELD_LABEL, '  ');

  expect(getSentQueries(phone)).toEqual([]);
});

test('adds an old show that only the server has', async () => {
  const oldShow = buildPerformance({
    startAt: '2019-03-01T19:00:00.000Z',
    endAt: '2019-03-01T22:00:00.000Z',
  });
  await renderApp('search', { catalog: { performances: [oldShow] } });

  await enterText(FIELD_LABEL, 'session');

  expect(screen.getByText('Friday Session')).toBeVisible();
});

test('ignores a late response to an earlier query', async () => {
  const phone = await renderApp('search');
  delayResponses(phone, 5000);
  await enterText(FIELD_LABEL, 'club');
  delayResponses(phone, 0);
  await enterText(FIELD_LABEL, 'paper');

  await advanceTime(5000);

  expect(screen.getByText('Paper Harbor')).toBeVisible();
  expect(screen.queryByText('Club Meridian')).toBeNull();
});

test('labels the cached matches while the server is slow', async () => {
  delayResponses(await renderApp('search'), 10_000);

  await enterText(FIELD_LABEL, 'club');
  await advanceTime(3000);

  expect(screen.getByText('Club Meridian')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Still searching.*Some results may be missing/,
  );
});

test('does not report "Nothing found." before the server answers', async () => {
  delayResponses(await renderApp('search'), 10_000);

  await enterText(FIELD_LABEL, 'zzzz');

  expect(screen.queryByText('Nothing found.')).toBeNull();
});

test('searches again on retry after a timeout', async () => {
  const phone = await renderApp('search');
  delayResponses(phone, 60_000);
  await enterText(FIELD_LABEL, 'club');
  await advanceTime(15_000);
  delayResponses(phone, 0);

  await pressControl('Retry');

  expect(getSentQueries(phone)).toEqual(['club', 'club']);
});

test('searches the cache offline and says so', async () => {
  const phone = await renderApp('search', {
    catalog: { artists: [buildArtist({ name: 'Sørlandet' })] },
  });
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await enterText(FIELD_LABEL, 'sorlandet');

  expect(screen.getByText('Sørlandet')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/Offline.*Some results may be missing/);
});

test('sends an offline query on reconnect', async () => {
  const phone = await renderApp('search', { deviceState: { isOnline: false } });
  await enterText(FIELD_LABEL, 'club');

  await settleApp(() => phone.device.setState({ isOnline: true }));

  expect(getSentQueries(phone)).toEqual(['club']);
});

test('shows three rows of a long group until it is expanded', async () => {
  const artists = range(5).map(index =>
    buildArtist({ id: `artist-${index}`, name: `Swim Club ${index}` }),
  );
  await renderApp('search', { catalog: { artists } });
  await enterText(FIELD_LABEL, 'club');
  expect(screen.getAllByText(/^Swim Club/)).toHaveLength(3);

  await pressControl('All 5');

  expect(screen.getAllByText(/^Swim Club/)).toHaveLength(5);
});

test('repeats a search whose result was opened, after a restart', async () => {
  const phone = await renderApp('search');
  await enterText(FIELD_LABEL, 'meri');
  await pressControl('Club Meridian');
  await restartApp(phone, 'search');

  await pressControl('meri');

  expect(screen.getByText('Club Meridian')).toBeVisible();
});
