import { addDays, nextFriday } from 'date-fns';
import { getLocalDate } from '../domain/dates';
import { withBackend } from './support/backend';
import { editorFixtures } from './support/editorConsole';
import { test as baseTest, expect } from './support/fixtures';
import { createPhone } from './support/phone';

const FRIDAY = nextFriday(addDays(Date.now(), 1));
const TIMETABLE_TEXT = [
  'act,stage,day,time',
  'Ada Fern,River Stage,Friday,18:00 - 18:45',
  'Night Swim Club,River Stage,Friday,19:30 - 20:30',
  'Paper Harbor,Boathouse,Saturday,21:00 - 22:00',
].join('\n');

// This file's own server, because the worker's shared one is not empty.
const test = baseTest.extend({
  ...editorFixtures,
  backend: [({}, provide) => withBackend(provide), { scope: 'worker', timeout: 300_000 }],
});

test('a new editor fills an empty guide, and a guest sees all of it', async ({
  backend,
  browser,
  editor,
  page,
  phone,
}) => {
  test.slow();
  const returnToConsole = () => phone.getButton('Back').click();
  await phone.launchApp('you', { account: backend.editor });
  await phone.getButton(/Editor console/).click();
  await expect(phone.getByText('The guide is empty')).toBeVisible();

  await test.step('artist', async () => {
    await phone.getButton(/^Artists/).click();
    await phone.getButton('Add the first artist').click();
    await editor.fillInputs({ Name: 'Paper Harbor', Genre: 'Dream pop' });
    await phone.getButton('Add member').click();
    await editor.fillInputs({ 'Member’s name': 'Ines Okafor', Role: 'Vocals' });
    await editor.saveForm();
    await page.getByRole('switch', { name: 'Published: Paper Harbor' }).click();
    await expect(page.getByRole('switch')).toBeChecked();
    await returnToConsole();
  });

  await test.step('album', async () => {
    await phone.getButton('New album').click();
    await editor.uploadImage('Add cover', 'dev/sampleCatalog/artwork/cover-01.webp');
    await editor.fillInputs({ Title: 'Slow Ferry' });
    await editor.pickEntity('Artist', 'Paper Harbor');
    await editor.pasteRows('tracks', '1. Gulls 3:42\n02 - Pier Nine (4:18)\n1979');
    await editor.pasteRows('links', 'paperharbor.bandcamp.com/album/slow-ferry');
    await editor.togglePublished();
    await editor.saveForm();
  });

  await test.step('show, with its venue created in place', async () => {
    await phone.getButton('New show').click();
    await editor.togglePublished();
    await editor.fillInputs({ Title: 'Harbor Night' });
    await editor.pickDateOrTime('Starts', getLocalDate(addDays(Date.now(), 1)));
    await editor.createInPicker('Venue', 'Club Meridian', {
      Address: '48 Canal Street',
      Latitude: '53.48, -2.24',
    });
    await phone.getButton('Add set').click();
    await editor.pickEntity('Artist', 'Paper Harbor');
    await editor.saveForm();
  });

  await test.step('setlist', async () => {
    await phone.getButton(/^Setlists/).click();
    await phone.getButton('New setlist').click();
    await editor.pickEntity('Show', 'Harbor Night');
    await editor.pickEntity('Artist', 'Paper Harbor');
    await editor.pasteRows('songs', 'Gulls\nEncore:\nLast Boat Home');
    await editor.togglePublished();
    await editor.saveForm();
    await expect(
      page.getByRole('switch', { name: 'Published: Paper Harbor setlist' }),
    ).toBeChecked();
    await returnToConsole();
  });

  await test.step('news', async () => {
    await phone.getButton(/^News/).click();
    await phone.getButton('New article').click();
    await editor.fillInputs({
      Headline: 'The guide is open',
      Summary: 'Hello.',
      Story: 'More soon.',
    });
    await editor.togglePublished();
    await editor.saveForm();
    await expect(page.getByRole('switch', { name: 'Published: The guide is open' })).toBeChecked();
    await returnToConsole();
  });

  await test.step('festival, published with its days and artists', async () => {
    await phone.getButton(/^Festivals/).click();
    await phone.getButton('New festival').click();
    await editor.fillInputs({ Name: 'Low Sun' });
    await editor.pickEntity('Venue', 'Club Meridian');
    await editor.pickDateOrTime('First day', getLocalDate(FRIDAY));
    await editor.pickDateOrTime('Last day', getLocalDate(addDays(FRIDAY, 2)));
    await editor.saveForm();
    await editor.fillInputs({ Timetable: TIMETABLE_TEXT });
    await phone.getButton('Preview').click();
    await expect(page.getByLabel('3 added')).toBeVisible();
    await phone.getButton('Apply').click();
    await page.getByRole('switch', { name: 'Published: Low Sun' }).click();
    await editor.answerSheet('Publish 4 drafts');
    await expect(phone.getByText('Published 4 drafts')).toBeVisible();
  });

  await test.step('as a guest', async () => {
    const guestPage = await browser.newPage();
    await guestPage.routeWebSocket(/./, () => undefined);
    const guestPhone = createPhone(guestPage, backend.apiUrl);
    const getFirstPath = async path =>
      `${path}/${(await backend.editor.sendRequest('GET', `/${path}`)).items[0].id}`;
    const [{ artistId }] = (await backend.editor.sendRequest('GET', '/albums')).items;
    const expectedTextsByPath = {
      [`artists/${artistId}`]: 'Ines Okafor',
      [await getFirstPath('albums')]: 'Listen on Bandcamp',
      [await getFirstPath('venues')]: '48 Canal Street',
      [await getFirstPath('performances')]: 'Harbor Night',
      [`${await getFirstPath('performances')}/setlist`]: 'Last Boat Home',
      [await getFirstPath('news')]: 'More soon.',
      [await getFirstPath('festivals')]: 'Night Swim Club',
    };
    for (const [path, expectedText] of Object.entries(expectedTextsByPath)) {
      await guestPhone.launchApp(path);
      await expect(guestPhone.getByText(expectedText).first()).toBeVisible();
    }
    await guestPage.close();
  });
});
