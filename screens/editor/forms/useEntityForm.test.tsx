import { screen } from '@testing-library/react-native';
import { interceptNextRequest, MEMBER_LOGIN } from '../../../test/createTestPhone';
import { enterText, pressControl, renderApp, settleApp } from '../../../test/renderApp';

function renderForm(path) {
  return renderApp(`editor/${path}`, { user: { isEditor: true } });
}

async function signIn() {
  await enterText('Password', MEMBER_LOGIN.password);
  await pressControl('Sign in');
}

async function reconnectPhone({ device }) {
  await settleApp(() => device.setState({ isOnline: false }));
  await settleApp(() => device.setState({ isOnline: true }));
}

function dropNextCreateResponse(phone) {
  interceptNextRequest(
    phone,
    ({ method, path }) => method === 'POST' && path === '/editor/artists',
    async request => {
      await phone.server.handleRequest(request);
      return { status: 504 };
    },
  );
}

async function startInlineArtist(name) {
  const phone = await renderForm('album/form');
  await pressControl(/^Artist: /);
  await pressControl('Add a new artist');
  await enterText('Name', name);
  return phone;
}

function listArtistNames(phone) {
  return phone.server.catalog.artists.map(artist => artist.name);
}

test('saves what was typed before the session expired', async () => {
  const phone = await renderForm('artist/form?entityId=artist-1');
  await enterText('Name', 'Ada Fern');
  phone.server.sessions.clear();
  await pressControl('Save artist');

  await signIn();
  await pressControl('Save artist');

  expect(listArtistNames(phone)).toEqual(['Ada Fern']);
});

test('creates what was typed in a picker before the session expired', async () => {
  const phone = await startInlineArtist('Ada Fern');
  phone.server.sessions.clear();
  await pressControl('Create artist');

  await signIn();
  await pressControl('Create artist');

  expect(listArtistNames(phone)).toEqual(['Paper Harbor', 'Ada Fern']);
});

test('keeps what was typed when a refetch returns a newer version', async () => {
  const phone = await renderForm('artist/form?entityId=artist-1');
  await enterText('Genre', 'Folk');
  phone.server.catalog.artists[0].genre = 'Jazz';

  await reconnectPhone(phone);

  expect(screen.getByLabelText('Genre')).toHaveDisplayValue('Folk');
});

test('shows a newer version in a form without edits', async () => {
  const phone = await renderForm('artist/form?entityId=artist-1');
  phone.server.catalog.artists[0].genre = 'Jazz';

  await reconnectPhone(phone);

  expect(screen.getByLabelText('Genre')).toHaveDisplayValue('Jazz');
});

test('accepts no edit while a save is running', async () => {
  const phone = await renderForm('artist/form?entityId=artist-1');
  interceptNextRequest(
    phone,
    ({ method }) => method === 'PUT',
    () => new Promise(() => undefined),
  );
  await pressControl('Save artist');

  await pressControl('Add member');

  expect(screen.queryByText('New member')).toBeNull();
});

test('adds one artist when a create is retried after a lost response', async () => {
  const phone = await renderForm('artist/form');
  await enterText('Name', 'Ada Fern');
  dropNextCreateResponse(phone);

  await pressControl('Save artist');
  await pressControl('Save artist');

  expect(listArtistNames(phone)).toEqual(['Paper Harbor', 'Ada Fern']);
});

test('adds one artist when a create in a picker is retried after a lost response', async () => {
  const phone = await startInlineArtist('Ada Fern');
  dropNextCreateResponse(phone);

  await pressControl('Create artist');
  await pressControl('Create artist');

  expect(listArtistNames(phone)).toEqual(['Paper Harbor', 'Ada Fern']);
});
