import { test } from '../support/screenshotFixtures';

test('Browser before opening another app', async ({ phone, captureScreen }) => {
  await phone.launchApp(`browser?url=${encodeURIComponent('https://tickets.example.com/1')}`);
  await phone.getButton('Pay in another app').click();
  await captureScreen('browser-other-app');
});
