import { screen } from '@testing-library/react-native';
import { createTestPhone, interceptNextRequest } from '../../test/createTestPhone';
import { launchApp, pressControl } from '../../test/renderApp';

/** Opens `path` while `handleRequest` answers one request of the first member sync. */
async function renderFirstSync(path, handleRequest) {
  const phone = await createTestPhone({ user: {} });
  interceptNextRequest(phone, request => request.path === '/favorites', handleRequest);
  await launchApp(phone, path);
}

const failRequest = () => ({ status: 503 });

describe.each([
  ['favorites', 'No favorite artists yet'],
  ['tickets', 'No upcoming tickets'],
  ['timetable', 'No picks yet'],
])('%s', (path, emptyTitle) => {
  test('shows a skeleton during the first member sync', async () => {
    await renderFirstSync(path, () => new Promise(() => undefined));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('shows a load error when the first member sync fails', async () => {
    await renderFirstSync(path, failRequest);

    expect(screen.getByText(`Can’t load your ${path}`)).toBeVisible();
  });

  test('shows the empty state once a retry succeeds', async () => {
    await renderFirstSync(path, failRequest);

    await pressControl('Try again');

    expect(screen.getByText(emptyTitle)).toBeVisible();
  });
});

test('offers sign-in when the session expires before the first member sync', async () => {
  const phone = await createTestPhone({ user: {} });
  phone.server.sessions.clear();
  await launchApp(phone, 'favorites');

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeVisible();
});
