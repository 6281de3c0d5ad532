import { addDays } from 'date-fns';
import { getLocalDate } from '../../domain/dates';
import { editorFixtures } from '../support/editorConsole';
import { test as baseTest, expect, SCREENSHOT_TIME } from '../support/screenshotFixtures';

const test = baseTest.extend({
  ...editorFixtures,
  openConsole: ({ backend, phone }, provide) =>
    provide(path => phone.launchApp(`editor${path}`, { account: backend.editor })),
});

/** Changes the body of each response from `urlPattern`, and leaves the sample catalog as it is. */
function editResponses(page, urlPattern, editBody) {
  return page.route(urlPattern, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });
}

function refuseWrites(page, status, json) {
  return page.route('**/editor/*/*', route =>
    route.request().method() === 'GET' ? route.fallback() : route.fulfill({ status, json }),
  );
}

test('Editor console', async ({ phone, openConsole, captureScreen }) => {
  await openConsole('');
  await expect(phone.getByText('Setlists', { exact: true })).toBeVisible();
  await captureScreen('editor-home');

  await phone.getButton(/^Shows/).click();
  await expect(phone.getByText('Club Meridian').first()).toBeVisible();
  await captureScreen('editor-shows');

  await phone.setDeviceState({ isOnline: false });
  await phone.getByText('Drafts', { exact: true }).click();
  await expect(phone.getByText('Can’t load shows')).toBeVisible();
  await captureScreen('editor-list-offline');
});

test('Editor console on an empty guide', async ({ page, phone, openConsole, captureScreen }) => {
  await editResponses(page, '**/editor/overview', overview => ({
    ...overview,
    counts: overview.counts.map(counts => ({
      ...counts,
      totalCount: 0,
      draftCount: 0,
      hiddenCount: 0,
    })),
  }));
  await editResponses(page, '**/editor/summaries*', () => ({ items: [], nextCursor: null }));
  await openConsole('');
  await expect(phone.getByText('The guide is empty')).toBeVisible();
  await captureScreen('editor-home-empty');

  await phone.getButton(/^Albums/).click();
  await expect(phone.getByText('No albums yet')).toBeVisible();
  await captureScreen('editor-list-empty');
});

test('Editor console for a member', async ({ backend, phone, captureScreen }) => {
  await phone.launchApp('editor/album', { account: backend.sampleMember });
  await captureScreen('editor-member');
});

test('Hidden album', async ({ page, phone, editor, openConsole, captureScreen }) => {
  const hiddenBy = [{ entityType: 'artist', id: 'draft', title: 'Ada Fern', imageUrl: null }];
  const hideSummary = summary => ({ ...summary, published: true, subtitle: 'Ada Fern', hiddenBy });
  await editResponses(page, '**/editor/summaries*', ({ items }) => ({
    items: items.with(2, hideSummary(items[2])),
    nextCursor: null,
  }));
  await editResponses(page, '**/detail', detail => ({
    ...detail,
    summary: hideSummary(detail.summary),
  }));
  await editResponses(page, '**/blocking-drafts*', () => hiddenBy);
  await openConsole('/album');
  await expect(phone.getByText('Hidden by')).toBeVisible();
  await captureScreen('editor-albums');

  await phone.getByText('Ada Fern', { exact: true }).first().click();
  await phone.getButton('Review drafts').click();
  await expect(editor.sheet).toBeVisible();
  await captureScreen('editor-publish-drafts');
});

test('Album form', async ({ page, phone, editor, findEntity, openConsole, captureScreen }) => {
  await openConsole(`/album/form?entityId=${(await findEntity('albums', 'Slow Ferry')).id}`);
  await expect(editor.getInput('Title')).toBeVisible();
  await captureScreen('editor-album');

  await editor.getSelect('Artist').click();
  await captureScreen('editor-picker');
  await editor.answerSheet('Close');

  await phone.getButton('Change cover').click();
  await captureScreen('editor-image');
  await editor.answerSheet('Close');

  await phone.getButton('Paste tracks').click();
  await editor.sheet.getByRole('textbox').fill('1. Gulls 3:42\n02 - Pier Nine (4:18)\n1979');
  await captureScreen('editor-paste');
  await editor.answerSheet('Close');

  await phone.getButton('Add link').click();
  await editor.fillInputs({ 'Streaming link': 'bandcamp slow ferry' });
  await editor.saveForm();
  await captureScreen('editor-album-error');

  await refuseWrites(page, 409, {
    code: 'in_use',
    message: 'This is used by “Weeds”. Remove it there first.',
  });
  await phone.getButton('Delete album').click();
  await editor.answerSheet('Delete');
  await captureScreen('editor-delete-refused');
});

test('New artist', async ({ page, phone, editor, openConsole, captureScreen }) => {
  await page.route('**/editor/images', () => undefined);
  await openConsole('/artist/form');
  await editor.uploadImage('Add photo', 'dev/sampleCatalog/artwork/stage-01.webp');
  await editor.fillInputs({ Name: 'The Paper Harbour' });
  await expect(phone.getByText('may already be in the guide')).toBeVisible();
  await captureScreen('editor-duplicate');
});

test('Show form', async ({ page, phone, editor, findEntity, openConsole, captureScreen }) => {
  const show = await findEntity(
    'performances',
    ({ lineup, startAt, status }) =>
      lineup.length === 2 && status === 'scheduled' && new Date(startAt) > SCREENSHOT_TIME,
  );
  await openConsole(`/performance/form?entityId=${show.id}`);
  await editor.getSelect('Starts').click();
  await editor.sheet.getByRole('textbox').fill(getLocalDate(addDays(show.startAt, 7)));
  await captureScreen('editor-date');
  await editor.answerSheet('Done');
  await captureScreen('editor-show-moved');

  await phone.getButton('Move 2 sets').click();
  await page.getByRole('button', { expanded: false }).first().click();
  await phone.getButton('Add set').scrollIntoViewIfNeeded();
  await captureScreen('editor-show-set');

  await editor.saveForm();
  await captureScreen('editor-change-review');

  await refuseWrites(page, 409, { code: 'stale_update', message: 'Stale.' });
  await editResponses(page, '**/detail', detail => ({
    ...detail,
    entity: { ...detail.entity, priceText: 'Sold out' },
  }));
  await editor.answerSheet('Save and notify');
  await expect(editor.sheet).toContainText('Sold out');
  await captureScreen('editor-conflict');

  await editor.answerSheet('Discard my edits');
  await phone.getButton('Cancel show').scrollIntoViewIfNeeded();
  await captureScreen('editor-show-end');
  await phone.getButton('Delete show').click();
  await captureScreen('editor-delete-show');

  await editor.answerSheet('Keep show');
  await editor.togglePublished();
  await editor.saveForm();
  await captureScreen('editor-unpublish');
});

test('New venue in a picker', async ({ phone, editor, openConsole, captureScreen }) => {
  await openConsole('/performance/form');
  await editor.searchPicker('Venue', 'Club Meridien');
  await phone.getButton(/^Add “/).click();
  await phone.getButton('Create venue').click();
  await captureScreen('editor-inline-venue');
});

for (const [entityType, path] of Object.entries({
  venue: 'venues',
  festival: 'festivals',
  setlist: 'setlists',
  news: 'news',
})) {
  test(`Form of the ${path}`, async ({ phone, findEntity, openConsole, captureScreen }) => {
    await openConsole(`/${entityType}/form?entityId=${(await findEntity(path, () => true)).id}`);
    await expect(phone.getButton(/^Save /)).toBeVisible();
    await captureScreen(`editor-${entityType}`);
  });
}

test('Timetable import', async ({
  backend,
  page,
  phone,
  editor,
  findEntity,
  openConsole,
  captureScreen,
}) => {
  const festival = await findEntity('festivals', 'Low Sun Festival');
  const { items: days } = await backend.editor.sendRequest(
    'GET',
    `/performances?festivalId=${festival.id}`,
  );
  const [{ festivalDate, lineup }] = days;
  const { stage, artistId } = lineup[0];
  const artist = await findEntity('artists', ({ id }) => id === artistId);
  await openConsole(`/festival/${festival.id}/import`);
  await expect(editor.getInput('Timetable')).toBeVisible();
  await captureScreen('editor-import');

  const rows = [
    'artist,stage,day,start,end',
    `${artist.name},${stage},${festivalDate},15:10,15:50`,
    `Gravel Choir,${stage},${festivalDate},19:00,`,
    `Tin Lanterns,${stage},${festivalDate},TBC,`,
  ];
  await editor.fillInputs({ Timetable: rows.join('\n') });
  await phone.getButton('Preview').click();
  await expect(page.getByLabel('1 added')).toBeVisible();
  await captureScreen('editor-import-preview');
  await phone.scrollBy(2000);
  await captureScreen('editor-import-preview-end');
});

test('Feedback list', async ({ backend, page, phone, openConsole, captureScreen }) => {
  const items = [
    {
      category: 'dataError',
      text: 'Doors at Club Meridian are at 19:00, not 19:30.',
      email: 'fan@example.com',
    },
    { category: 'idea', text: 'A map of the festival stages would help.', email: null },
    { category: 'bug', text: 'The timetable widget was blank this morning.', email: null },
  ].map(fields => ({
    ...fields,
    id: fields.category,
    appVersion: '1.0.0',
    createdAt: SCREENSHOT_TIME,
  }));
  await editResponses(page, `${backend.apiUrl}/editor/feedback*`, () => ({
    items,
    nextCursor: null,
  }));
  await openConsole('/feedback');
  await expect(phone.getByText('Data error')).toBeVisible();
  await captureScreen('editor-feedback');
});
