import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../test/renderApp';

async function submitDeletion(confirmation, deviceState) {
  const phone = await renderApp('settings/delete-account', { user: {}, deviceState });
  await enterText('Type DELETE to confirm', confirmation);
  await pressControl('Delete my account');
  return phone;
}

test('keeps the account unless the keyword is typed', async () => {
  const phone = await submitDeletion('DEL');

  expect(phone.server.accounts.size).toBe(1);
});

test('accepts the keyword in any case', async () => {
  const phone = await submitDeletion('delete ');

  expect(phone.server.accounts.size).toBe(0);
});

test('reports an unreachable server', async () => {
  await submitDeletion('DELETE', { isOnline: false });

  expect(screen.getByText('Can’t reach Sidestage. Check your connection.')).toBeOnTheScreen();
});
