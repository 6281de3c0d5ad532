import { screen } from '@testing-library/react-native';
import { buildTicket } from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { launchApp, pressControl, renderApp, settleApp } from '../../test/renderApp';

async function renderTicket(fields) {
  const phone = await createTestPhone({ user: {} });
  phone.account.tickets.set('ticket-1', buildTicket(fields));
  await launchApp(phone, 'tickets');
  return phone;
}

test('copies the booking number', async () => {
  const phone = await renderTicket({ bookingNo: 'CM-20418' });

  await pressControl('Copy booking number CM-20418');

  expect(phone.device.getState().clipboardText).toBe('CM-20418');
});

test('shows the note once it is expanded', async () => {
  await renderTicket({ note: 'Meet at the bar' });
  expect(screen.queryByText('Meet at the bar')).toBeNull();

  await pressControl('Show note for Friday Session');

  expect(screen.getByText('Meet at the bar')).toBeVisible();
});

test('lists a ticket under Past after its show', async () => {
  const phone = await renderTicket();
  await settleApp(() => phone.setTime('2027-05-15T09:00:00Z'));

  await pressControl('Past', 'radio');

  expect(screen.getByText('Yesterday · 19:30')).toBeVisible();
});

test('asks a guest to sign in', async () => {
  await renderApp('tickets');

  expect(screen.getByText('Sign in to see your tickets')).toBeVisible();
});
