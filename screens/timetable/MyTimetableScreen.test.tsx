import { screen } from '@testing-library/react-native';
import { buildFestival, buildFestivalDay, buildVenue } from '../../test/builders';
import { buildNamedSlot, getFestivalInstant } from '../../test/festivalBuilders';
import { addServerPicks, createFestivalPhone } from '../../test/festivalPhone';
import { launchApp, pressControl, restartApp, syncApp } from '../../test/renderApp';

const gulls = buildNamedSlot('Gulls', '19:00-19:40');
const terns = buildNamedSlot('Terns', '19:30-20:10', 'Stage B');

/** Opens My timetable with `lineup` picked on another phone. `preparePhone` runs before launch. */
async function renderTimetable(lineup, preparePhone = () => undefined, path = 'timetable') {
  const phone = await createFestivalPhone(lineup);
  addServerPicks(phone, lineup);
  preparePhone(phone);
  await launchApp(phone, path);
  return phone;
}

test('an overlap badge names the other act and the minutes', async () => {
  await renderTimetable([gulls, terns]);

  expect(screen.getByText('Overlaps Terns by 10 min')).toBeVisible();
  expect(screen.getByText('Overlaps Gulls by 10 min')).toBeVisible();
});

test('counts down to the next pick', async () => {
  await renderTimetable([gulls], phone => phone.setTime(getFestivalInstant('18:45')));

  expect(screen.getByRole('button', { name: /Up next · In 15 min/ })).toHaveTextContent(
    /Gulls, Stage A/,
  );
});

test('opens on Friday while its pick runs after midnight', async () => {
  const lineup = [buildNamedSlot('Owls', '24:15-25:15')];

  await renderTimetable(lineup, phone => phone.setTime(getFestivalInstant('24:40')));

  expect(screen.getByRole('radio', { name: 'Fri 21' })).toBeChecked();
  expect(screen.getByText('On now · Until 01:15')).toBeVisible();
});

test('shows a Seoul set on its festival day in the device’s time zone, with a note', async () => {
  setTimeZone('America/Los_Angeles');

  await renderTimetable([buildNamedSlot('Gulls', '28:00-29:00')], phone => {
    phone.server.catalog.venues = [buildVenue({ timeZone: 'Asia/Seoul' })];
    phone.updateFriday({ festivalDate: '2027-05-22' });
  });

  expect(screen.getByRole('radio', { name: 'Sat 22' })).toBeChecked();
  expect(screen.getByText(/^21:00/)).toBeVisible();
  expect(screen.getByText(/your time zone/)).toBeVisible();
});

test('shows the cached timetable while the server does not answer', async () => {
  const phone = await renderTimetable([gulls]);
  phone.network.handleRequest = () => new Promise(() => undefined);

  await restartApp(phone, 'timetable');

  expect(screen.getByText('Gulls')).toBeVisible();
});

test('Remind me of all sets a reminder for each pick from another phone', async () => {
  const phone = await renderTimetable([gulls, terns]);

  await pressControl('Remind me of all');

  expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:50', 'Terns 19:20']);
});

test('Undo restores a removed pick with the reminder it had', async () => {
  const phone = await renderTimetable([gulls]);
  await pressControl('Remind me of Gulls');
  await pressControl(/30 minutes before/, 'radio');
  await pressControl('Set reminder');
  await pressControl('Remove Gulls from my timetable');

  await pressControl('Undo');

  expect([...phone.account.picks.keys()]).toEqual(['Gulls']);
  expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:30']);
});

test('switches to another festival with picks', async () => {
  const laterSlot = { ...buildNamedSlot('later', '21:00-22:00', 'Pier Stage'), artistId: 'Gulls' };
  await renderTimetable([gulls], phone => {
    const { festivals, performances } = phone.server.catalog;
    festivals.push(buildFestival({ id: 'festival-2', name: 'Pier Days' }));
    performances.push(
      buildFestivalDay({ id: 'day-2', festivalId: 'festival-2', lineup: [laterSlot] }),
    );
    addServerPicks(phone, [laterSlot], 'festival-2');
  });

  await pressControl('Low Sun Festival, change festival');
  await pressControl(/Pier Days/, 'radio');

  expect(screen.getByText('Pier Stage')).toBeVisible();
});

test('marks the picks of a cancelled day', async () => {
  await renderTimetable([gulls], phone => phone.updateFriday({ status: 'cancelled' }));

  expect(screen.getByText('Cancelled')).toBeVisible();
});

test('offers no reminder on a cancelled day', async () => {
  await renderTimetable([gulls], phone => phone.updateFriday({ status: 'cancelled' }));

  expect(screen.queryByRole('button', { name: /^Remind me/ })).toBeNull();
});

test('ignores an unknown festival and date in a link', async () => {
  await renderTimetable([gulls], undefined, 'timetable?festivalId=constructor&date=soon');

  expect(screen.getByText('Gulls')).toBeVisible();
});

test('removes the calendar events of a cancelled day', async () => {
  const phone = await renderTimetable([gulls, terns]);
  await pressControl('Add this day to calendar');
  phone.updateFriday({ status: 'cancelled' });
  await syncApp(phone);

  await pressControl('Remove this day from calendar');

  expect(phone.device.getState().calendarEvents).toEqual([]);
});

test('removes the calendar event of the last removed pick', async () => {
  const phone = await renderTimetable([gulls]);
  await pressControl('Add this day to calendar');
  await pressControl('Remove Gulls from my timetable');

  await pressControl('Remove this day from calendar');

  expect(phone.device.getState().calendarEvents).toEqual([]);
});

test('opens from a reminder tap that starts the app', async () => {
  const phone = await renderTimetable([gulls]);
  await pressControl('Remind me of all');
  const [{ url }] = phone.device.getState().scheduledNotifications;
  phone.services.reminderScheduler.onNotificationPress = listener => {
    listener(url);
    return () => undefined;
  };

  await restartApp(phone, '');

  expect(screen.getByRole('button', { name: 'Remove Gulls from my timetable' })).toBeVisible();
});
