import { fireEvent, screen } from '@testing-library/react-native';
import { buildArtist, buildPerformance, buildSlot, buildTicket } from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import {
  enterText,
  launchApp,
  pressControl,
  restartApp,
  settleApp,
  syncApp,
} from '../../test/renderApp';

const catalog = {
  artists: [buildArtist({ name: 'Sørlandet' })],
  performances: [
    buildPerformance(),
    buildPerformance({ id: 'performance-2', title: 'Late Session', lineup: [buildSlot()] }),
  ],
};

async function renderForm(query, tickets = []) {
  const phone = await createTestPhone({ catalog, user: {} });
  tickets.forEach(ticket => phone.account.tickets.set(ticket.id, ticket));
  await launchApp(phone, `tickets/form?${query}`);
  return phone;
}

const renderNewForm = () => renderForm('performanceId=performance-1');
const renderEditForm = () => renderForm('ticketId=ticket-1', [buildTicket()]);
const getServerTickets = phone => [...phone.account.tickets.values()];

test('saves trimmed text, and null for an empty optional field', async () => {
  const phone = await renderNewForm();
  await enterText('Seat', ' Row C ');

  await pressControl('Save ticket');

  expect(getServerTickets(phone)).toMatchObject([
    { performanceId: 'performance-1', seatText: 'Row C', bookingNo: null, note: null },
  ]);
});

test('saves one ticket on a double tap', async () => {
  const phone = await renderNewForm();
  const saveButton = screen.getByRole('button', { name: 'Save ticket' });

  await settleApp(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(getServerTickets(phone)).toHaveLength(1);
});

test.each([
  ['Seat', 60],
  ['Booking number', 40],
])('refuses a %s longer than %i characters', async (label, maxLength) => {
  const phone = await renderNewForm();
  await enterText(label, 'x'.repeat(maxLength + 1));

  await pressControl('Save ticket');

  expect(screen.getByText(`Use at most ${maxLength} characters`)).toBeVisible();
  expect(getServerTickets(phone)).toEqual([]);
});

test('asks for a show when the link names an unknown one', async () => {
  await renderForm('performanceId=constructor');

  await pressControl('Save ticket');

  expect(screen.getByText('Choose the show this ticket is for')).toBeVisible();
});

test('finds a show by an artist in its lineup', async () => {
  await renderForm('');
  await pressControl('Show: Choose a show');

  await enterText('Show, artist or venue', 'sorlandet');

  expect(screen.getByText('Late Session')).toBeOnTheScreen();
  expect(screen.queryByText('Friday Session')).toBeNull();
});

test('updates a ticket under its id', async () => {
  const phone = await renderEditForm();
  await enterText('Seat', 'Balcony');

  await pressControl('Save ticket');

  expect(getServerTickets(phone)).toMatchObject([{ id: 'ticket-1', seatText: 'Balcony' }]);
});

test('deletes a ticket after confirmation', async () => {
  const phone = await renderEditForm();

  await pressControl('Delete ticket');
  await pressControl('Delete');

  expect(getServerTickets(phone)).toEqual([]);
});

test('asks before discarding edits', async () => {
  await renderEditForm();
  await enterText('Seat', 'Balcony');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('keeps the typed text when another phone deletes the ticket', async () => {
  const phone = await renderEditForm();
  await enterText('Seat', 'Balcony');

  phone.account.tickets.clear();
  await syncApp(phone);

  expect(screen.getByLabelText('Seat')).toHaveDisplayValue('Balcony');
});

test('hides the ticket when another member signs in', async () => {
  const phone = await renderEditForm();
  const login = { email: 'other@example.com', password: 'other password', displayName: 'Other' };
  phone.server.registerAccount(login);
  phone.server.sessions.clear();
  await syncApp(phone);

  await enterText('E-mail', login.email);
  await enterText('Password', login.password);
  await pressControl('Sign in');

  expect(screen.getByText('We can’t find this ticket')).toBeVisible();
});

test('shows the text of a refused ticket on My tickets', async () => {
  const phone = await renderNewForm();
  await enterText('Seat', 'Row C');
  phone.server.catalog.performances = [];

  await pressControl('Save ticket');
  await restartApp(phone, 'tickets');

  expect(screen.getByText('Seat: Row C')).toBeOnTheScreen();
});

test('shows the not-found state for an unknown ticket id', async () => {
  await renderForm('ticketId=unknown');

  expect(screen.getByText('We can’t find this ticket')).toBeVisible();
});
