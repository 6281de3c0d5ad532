import { screen } from '@testing-library/react-native';
import { DEEP_LINK_PREFIX } from '../../domain/deepLinks';
import { buildFestival, buildVenue } from '../../test/builders';
import { interceptNextRequest } from '../../test/createTestPhone';
import {
  buildSet,
  buildSetCatalog,
  getFestivalInstant,
  SATURDAY,
} from '../../test/festivalBuilders';
import { enterText, pressControl, renderApp, settleApp } from '../../test/renderApp';

const PATH = 'festivals/festival-1';
const sets = [
  buildSet('Paper Harbor', '19:00-19:40'),
  buildSet('Velvet Static', '19:30-20:10', 'Stage B'),
  buildSet('Night Swim', '24:15-25:15'),
  buildSet('Tin Lantern', '21:00-22:00', 'Stage A', SATURDAY),
];
const catalog = buildSetCatalog(sets);

function getSetRow(name) {
  return screen.getByRole('link', { name });
}

test('opens on Friday with its set on now at 00:40 on Saturday', async () => {
  jest.setSystemTime(new Date(getFestivalInstant('00:40', SATURDAY)));

  await renderApp(PATH, { catalog });

  expect(screen.getByRole('radio', { name: 'Fri 21' })).toBeChecked();
  expect(getSetRow(/^Night Swim/)).toHaveTextContent(/On now/);
});

test('marks a set that has ended', async () => {
  jest.setSystemTime(new Date(getFestivalInstant('22:00', SATURDAY)));

  await renderApp(PATH, { catalog });

  expect(getSetRow(/^Tin Lantern/)).toHaveTextContent(/Ended/);
});

test('shows Saturday 13:00 in Seoul as 21:00 on Saturday’s page in Los Angeles, with a note', async () => {
  setTimeZone('America/Los_Angeles');

  await renderApp(PATH, {
    catalog: {
      ...buildSetCatalog([buildSet('Paper Harbor', '04:00-05:00', 'Stage A', SATURDAY)]),
      venues: [buildVenue({ timeZone: 'Asia/Seoul' })],
    },
  });

  expect(screen.getByRole('radio', { name: 'Sat 22' })).toBeChecked();
  expect(getSetRow('Paper Harbor, 21:00 to 22:00')).toBeVisible();
  expect(screen.getByText(/The festival is 16 hr ahead/)).toBeVisible();
});

test('has no time zone note at the venue', async () => {
  await renderApp(PATH, { catalog });

  expect(screen.queryByText(/time zone/)).toBeNull();
});

test('opens on the stage of a link', async () => {
  await renderApp(`${PATH}?stage=Stage%20B`, { catalog });

  expect(getSetRow(/^Velvet Static/)).toBeVisible();
});

test('ignores an invalid date and stage in a link', async () => {
  await renderApp(`${PATH}?date=never&stage=constructor`, { catalog });

  expect(getSetRow(/^Paper Harbor/)).toBeVisible();
});

test('names the pick that a set would overlap', async () => {
  await renderApp(PATH, { catalog, user: {} });
  await pressControl('Add Paper Harbor to my timetable');

  await pressControl('Stage B', 'tab');

  expect(screen.getByText('Would overlap Paper Harbor by 10 min')).toBeVisible();
});

test('counts the picks in the bottom bar', async () => {
  await renderApp(PATH, { catalog, user: {} });

  await pressControl('Add Paper Harbor to my timetable');

  expect(screen.getByRole('button', { name: 'My timetable · 1 pick' })).toBeVisible();
});

test('leads from a stage without sets to a day on which it has some', async () => {
  await renderApp(`${PATH}?date=${SATURDAY}&stage=Stage%20B`, { catalog });

  await pressControl('See Fri 21');

  expect(getSetRow(/^Velvet Static/)).toBeVisible();
});

test('lists sets without a stage under their own tab', async () => {
  await renderApp(PATH, { catalog: buildSetCatalog([buildSet('Busker', '19:00-19:40', null)]) });

  expect(screen.getByRole('tab', { name: 'Stage TBA' })).toBeSelected();
});

test('offers no picks on a cancelled day', async () => {
  await renderApp(PATH, { catalog: buildSetCatalog(sets, { status: 'cancelled' }), user: {} });

  expect(getSetRow(/^Paper Harbor/)).toHaveTextContent(/Cancelled/);
  expect(screen.queryByRole('button', { name: /^Add .* to my timetable/ })).toBeNull();
});

test('jumps to the day of an artist found by name', async () => {
  await renderApp(PATH, { catalog });
  await pressControl('Find a stage or artist');
  await enterText('Stage or artist', 'lantern');

  await pressControl(/^Tin Lantern/);

  expect(getSetRow(/^Tin Lantern/)).toBeVisible();
});

test('says when there is no timetable yet', async () => {
  await renderApp(PATH, { catalog: { festivals: [buildFestival()] } });

  expect(screen.getByText('No timetable yet')).toBeVisible();
});

test('loads the timetable of a festival that is too old to be synced', async () => {
  const date = '2026-07-03';

  await renderApp(PATH, {
    catalog: {
      ...buildSetCatalog([buildSet('Paper Harbor', '19:00-19:40', 'Stage A', date)]),
      festivals: [buildFestival({ startDate: date, endDate: date })],
    },
  });

  expect(getSetRow('Paper Harbor, 19:00 to 19:40, Ended')).toBeVisible();
});

test('shows not found for an unknown festival', async () => {
  await renderApp('festivals/festival-2');

  expect(screen.getByText('We can’t find this festival')).toBeVisible();
});

describe('a festival published since the last sync', () => {
  async function publishFestival() {
    const phone = await renderApp('', { catalog: { artists: catalog.artists } });
    Object.assign(phone.server.catalog, catalog);
    return phone;
  }

  function openFestival(phone) {
    return settleApp(() => phone.device.notificationPresses.emit(DEEP_LINK_PREFIX + PATH));
  }

  test('shows its sets before a sync completes', async () => {
    const phone = await publishFestival();
    interceptNextRequest(
      phone,
      request => request.path === '/catalog/changes',
      () => new Promise(() => undefined),
    );

    await openFestival(phone);

    expect(getSetRow(/^Paper Harbor/)).toBeVisible();
  });

  test('is synced so that its sets can be picked', async () => {
    await openFestival(await publishFestival());

    expect(screen.getByRole('button', { name: 'Add Paper Harbor to my timetable' })).toBeVisible();
  });
});
