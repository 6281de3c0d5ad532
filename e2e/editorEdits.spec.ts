import { addDays, addMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { getInstantInMinutes } from './support/backend';
import { editorFixtures } from './support/editorConsole';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend(editorFixtures);

async function createShowWithSet(backend, title, fields = {}) {
  const artist = await backend.createArtist(`${title} act`);
  const startAt = getInstantInMinutes(3 * 24 * 60);
  const slot = { artistId: artist.id, startAt, endAt: addMinutes(startAt, 45).toISOString() };
  return backend.createPerformance(title, { startAt, lineup: [slot], ...fields });
}

function fetchEntity(backend, path, entity) {
  return backend.editor.sendRequest('GET', `/editor/${path}/${entity.id}`);
}

test('moves a show with its sets, which keep their ids', async ({
  backend,
  editor,
  openForm,
  phone,
}) => {
  const show = await createShowWithSet(backend, 'Moving Day');
  const startAt = addMinutes(show.startAt, 24 * 60).toISOString();
  await openForm('performance', show);

  await editor.pickDateOrTime('Starts', startAt.slice(0, 10));
  await phone.getButton('Move 1 set').click();
  await editor.saveForm();
  await editor.answerSheet('Save and notify');

  await expect
    .poll(() => fetchEntity(backend, 'performances', show))
    .toMatchObject({ startAt, status: 'changed', lineup: [{ id: show.lineup[0].id, startAt }] });
});

test('marks a set that a moved show left behind', async ({ backend, editor, openForm, phone }) => {
  const show = await createShowWithSet(backend, 'Left Behind');
  await openForm('performance', show);

  await editor.pickDateOrTime('Starts', addDays(show.startAt, 2).toISOString().slice(0, 10));
  await editor.saveForm();

  await expect(phone.getByText('This set starts before the show does')).toBeVisible();
});

test('cancels a show', async ({ backend, editor, openForm, phone }) => {
  const show = await createShowWithSet(backend, 'Rained Off');
  await openForm('performance', show);

  await phone.getButton('Cancel show').click();
  await editor.answerSheet('Save and notify');

  await expect
    .poll(() => fetchEntity(backend, 'performances', show))
    .toMatchObject({ status: 'cancelled' });
});

test('saves a duplicate as a second, draft show', async ({ backend, editor, openForm, phone }) => {
  const show = await createShowWithSet(backend, 'Second Night');
  await openForm('performance', show);

  await phone.getButton('Duplicate show').click();
  await expect(phone.getByText('New show')).toBeVisible();
  await editor.saveForm();

  await expect
    .poll(() => backend.editor.sendRequest('GET', '/editor/performances?q=Second+Night'))
    .toMatchObject({
      items: [{ published: false, lineup: [{ artistId: show.lineup[0].artistId }] }, show],
    });
});

test('stores the times of a new show in its venue’s zone', async ({
  backend,
  editor,
  openForm,
}) => {
  await backend.createVenue('Hongdae Hall', { timeZone: 'Asia/Seoul' });
  await openForm('performance');

  await editor.fillInputs({ Title: 'Seoul Session' });
  await editor.pickDateOrTime('Starts', '2031-05-10');
  await editor.pickEntity('Venue', 'Hongdae Hall');
  await editor.saveForm();

  await expect
    .poll(() => backend.editor.sendRequest('GET', '/editor/performances?q=Seoul+Session'))
    .toMatchObject({
      items: [{ startAt: '2031-05-10T11:00:00.000Z', endAt: '2031-05-10T14:00:00.000Z' }],
    });
});

test('combines a stale save with what another editor changed', async ({
  backend,
  editor,
  openForm,
}) => {
  const artist = await backend.createArtist('Two Hands');
  await openForm('artist', artist);
  await editor.fillInputs({ Bio: 'A duo.' });
  await backend.editor.sendRequest('PUT', `/editor/artists/${artist.id}`, {
    ...artist,
    genre: 'Skiffle',
  });

  await editor.saveForm();
  await expect(editor.sheet).toContainText('Skiffle');
  await editor.answerSheet('Combine with my edits');
  await editor.saveForm();

  await expect
    .poll(() => fetchEntity(backend, 'artists', artist))
    .toMatchObject({ bio: 'A duo.', genre: 'Skiffle' });
});

test('shows the server’s error beside its field', async ({ backend, editor, openForm, phone }) => {
  await openForm('venue', await backend.createVenue('Nowhere Room'));

  await editor.fillInputs({ 'Time zone': 'Manchester' });
  await editor.saveForm();

  await expect(
    phone.getByText('Enter a time zone, like Europe/London', { exact: true }),
  ).toBeInViewport();
});

test('refuses to delete a venue, and names the show that uses it', async ({
  backend,
  editor,
  openForm,
  phone,
}) => {
  const show = await backend.createPerformance('Sitting Tenant');
  await openForm('venue', { id: show.venueId });

  await phone.getButton('Delete venue').click();
  await editor.answerSheet('Delete');

  await expect(editor.sheet).toContainText('This is used by “Sitting Tenant”');
});

test('says how many members have tickets before deleting a show', async ({
  backend,
  editor,
  openForm,
  phone,
}) => {
  const show = await backend.createPerformance('Sold One');
  const member = await backend.createMember();
  await member.sendRequest('PUT', `/tickets/${crypto.randomUUID()}`, {
    performanceId: show.id,
    seatText: 'Standing',
  });
  await openForm('performance', show);

  await phone.getButton('Delete show').click();

  await expect(editor.sheet).toContainText('1 member has a ticket for it.');
});

test('publishes the draft that hides a show from the show’s form', async ({
  backend,
  editor,
  openForm,
  phone,
}) => {
  const venue = await backend.createVenue('Secret Cellar', { published: false });
  await openForm(
    'performance',
    await backend.createPerformance('Underground', { venueId: venue.id }),
  );
  const notice = phone.getByText('Hidden by the draft venue “Secret Cellar”');
  await expect(notice).toBeVisible();

  await phone.getButton('Review drafts').click();
  await editor.answerSheet('Publish 1 draft');

  await expect(notice).toBeHidden();
});

test('says why a file that is no image was refused', async ({ editor, openForm, phone }) => {
  await openForm('album');

  await editor.uploadImage('Add cover', {
    name: 'cover.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });

  await expect(phone.getByText('Use a JPEG, PNG or WebP file.')).toBeVisible();
});

test('edits one of a festival day’s 1,300 sets', async ({
  backend,
  editor,
  openForm,
  page,
  phone,
}) => {
  const festival = await backend.createFestival('Vast Fields');
  const rows = range(1300).map(index => {
    const hour = 10 + (index % 13);
    return `Vast Act ${index},Field ${Math.floor(index / 13)},Friday,${hour}:00,${hour}:30`;
  });
  await backend.importTimetable(festival, rows);
  const [day] = (await backend.editor.sendRequest('GET', `/performances?festivalId=${festival.id}`))
    .items;
  await openForm('performance', day);

  await page.getByRole('searchbox', { name: 'Search 1300 sets' }).fill('act 1234');
  await phone.getByText('Vast Act 1234').click();
  await editor.pickDateOrTime('Set starts', '23:05');
  await editor.saveForm();
  await editor.answerSheet('Save and notify');
  await expect(phone.getByText('Show saved')).toBeVisible();

  const startsById = new Map(day.lineup.map(slot => [slot.id, slot.startAt]));
  const { lineup } = await fetchEntity(backend, 'performances', day);
  expect(lineup.filter(slot => slot.startAt !== startsById.get(slot.id))).toMatchObject([
    {
      startAt: `${festival.startDate}T23:05:00.000Z`,
      endAt: `${festival.startDate}T23:35:00.000Z`,
    },
  ]);
});
