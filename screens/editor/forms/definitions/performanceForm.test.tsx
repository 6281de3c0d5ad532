import { screen } from '@testing-library/react-native';
import {
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildSlot,
  buildTimeRange,
  buildVenue,
} from '../../../../test/builders';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';

async function renderShowForm(show, timeZone = 'UTC') {
  const phone = await renderApp(`editor/performance/form?entityId=${show.id}`, {
    user: { isEditor: true },
    catalog: {
      performances: [show],
      festivals: [buildFestival()],
      venues: [buildVenue({ timeZone })],
    },
  });
  return phone.server.catalog;
}

async function pickValue(fieldLabel, pickerLabel, value) {
  await pressControl(new RegExp(`^${fieldLabel}: `));
  await enterText(pickerLabel, value);
  await pressControl('Done');
}

test.each([
  ['2027-05-14T22:00:00.000Z', '01:00', '2027-05-15T01:00:00.000Z'],
  ['2027-05-15T01:00:00.000Z', '23:30', '2027-05-14T23:30:00.000Z'],
  ['2027-05-16T22:00:00.000Z', '23:30', '2027-05-16T23:30:00.000Z'],
])('changes the end %s with the time %s to %s', async (endAt, time, expectedEndAt) => {
  const catalog = await renderShowForm(buildPerformance({ published: false, endAt }));

  await pickValue('Ends', 'Time', time);
  await pressControl('Save show');

  expect(catalog.performances[0].endAt).toBe(expectedEndAt);
});

test('keeps a set that moves past midnight in its festival day', async () => {
  const lineup = [buildSlot(buildTimeRange('2027-05-21', '23:00', '23:45'))];
  const catalog = await renderShowForm(buildFestivalDay({ published: false, lineup }));
  await pressControl('Paper Harbor');

  await pickValue('Set starts', 'Time', '00:30');
  await pressControl('Save show');

  expect(catalog.performances[0].lineup).toMatchObject([
    buildTimeRange('2027-05-22', '00:30', '01:15'),
  ]);
});

test('keeps the venue’s clock times when a show moves into daylight saving time', async () => {
  const show = buildPerformance({
    ...buildTimeRange('2028-03-24', '19:00', '22:00'),
    published: false,
    lineup: [buildSlot(buildTimeRange('2028-03-24', '20:00', '21:00'))],
  });
  const catalog = await renderShowForm(show, 'Europe/London');

  await pickValue('Starts', 'Date', '2028-03-31');
  await pressControl('Move 1 set');
  await pressControl('Save show');

  expect(catalog.performances[0]).toMatchObject({
    ...buildTimeRange('2028-03-31', '18:00', '21:00'),
    lineup: [buildTimeRange('2028-03-31', '19:00', '20:00')],
  });
});

test('keeps an end in a repeated hour when its picker closes unchanged', async () => {
  const endAt = '2027-11-07T06:30:00.000Z';
  const show = buildPerformance({ published: false, startAt: '2027-11-07T01:00:00.000Z', endAt });
  const catalog = await renderShowForm(show, 'America/New_York');

  await pressControl(/^Ends: /);
  await pressControl('Done');
  await pressControl('Save show');

  expect(catalog.performances[0].endAt).toBe(endAt);
});

test('says that times are in the phone’s zone if the phone lacks the venue’s', async () => {
  await renderShowForm(buildPerformance(), 'Mars/Olympus_Mons');

  expect(screen.getByText(/^Times are in this phone’s time zone/)).toBeVisible();
});

test('restores the status when a cancellation is declined', async () => {
  await renderShowForm(buildPerformance());

  await pressControl('Cancel show');
  await pressControl('Keep editing');

  expect(screen.getByRole('button', { name: 'Status: Scheduled' })).toBeVisible();
});

test('advises cancelling before a save that unpublishes the show', async () => {
  const catalog = await renderShowForm(buildPerformance());

  await pressControl('Published', 'switch');
  await pressControl('Save show');

  expect(screen.getByText(/cancel it instead/)).toBeOnTheScreen();
  expect(catalog.performances[0].published).toBe(true);
});

test('unpublishes the show after a confirmation', async () => {
  const catalog = await renderShowForm(buildPerformance());
  await pressControl('Published', 'switch');

  await pressControl('Save show');
  await pressControl('Unpublish');

  expect(catalog.performances[0].published).toBe(false);
});

test('turns Published on again when unpublishing is declined', async () => {
  await renderShowForm(buildPerformance());
  await pressControl('Published', 'switch');

  await pressControl('Save show');
  await pressControl('Keep it published');

  expect(screen.getByRole('switch', { name: 'Published' })).toBeChecked();
});
