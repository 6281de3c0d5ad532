import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp, settleApp } from '../../test/renderApp';

async function sendMessage(text) {
  await enterText('Message', text);
  await pressControl('Send feedback');
}

test('sends the category, consent and app version with the text', async () => {
  const phone = await renderApp('feedback', { user: {} });
  await pressControl('Data error', 'radio');
  await pressControl('You can e-mail me about this', 'switch');

  await sendMessage('Wrong date');

  expect([...phone.server.feedback.values()]).toMatchObject([
    {
      category: 'dataError',
      text: 'Wrong date',
      contactOk: true,
      appVersion: phone.services.appVersion,
    },
  ]);
});

test('counts characters without surrounding spaces', async () => {
  await renderApp('feedback');

  await enterText('Message', '  Hello  ');

  expect(screen.getByText('5 / 1000')).toBeVisible();
});

test.each([
  [9, 'Write at least 10 characters'],
  [1001, 'Use at most 1000 characters'],
])('refuses %i characters', async (length, expectedMessage) => {
  await renderApp('feedback');

  await sendMessage('x'.repeat(length));

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('sends a guest’s offline feedback after reconnecting', async () => {
  const phone = await renderApp('feedback', { deviceState: { isOnline: false } });
  await sendMessage('Please add a map');

  await settleApp(() => phone.device.setState({ isOnline: true }));

  expect(phone.server.feedback.size).toBe(1);
});

test('asks before discarding a message', async () => {
  await renderApp('feedback');
  await enterText('Message', 'Please add');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('closes without a question after sending', async () => {
  await renderApp('feedback');
  await sendMessage('Please add a map');

  await pressControl('Done');

  expect(screen.queryByText('Thanks')).toBeNull();
});
