import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

async function openWorkbench(page, { apiUrl }, path) {
  await page.addInitScript(url => localStorage.setItem('apiUrl', url), apiUrl);
  await page.goto(`${process.env.PREVIEW_URL}/${path}`);
  return { app: page.frameLocator('iframe'), panel: page.getByRole('complementary') };
}

test('the panel takes the phone offline', async ({ page, backend }) => {
  const { app, panel } = await openWorkbench(page, backend, 'calendar');
  await expect(app.getByRole('heading', { name: /^Today/ })).toBeVisible();

  await panel.getByLabel('Online').uncheck();

  await expect(app.getByText(/^Offline/)).toBeVisible();
});

test('the panel moves the phone’s clock', async ({ page, backend }) => {
  const { app, panel } = await openWorkbench(page, backend, 'calendar');
  const todayCell = app.getByRole('radio', { name: /today/ });
  const initialText = await todayCell.textContent();

  await panel.getByRole('button', { name: '+1 day' }).click();

  await expect(todayCell).not.toHaveText(initialText);
});

test('the panel lists what a tap on the phone opened', async ({ page, backend }) => {
  const path = `browser?url=${encodeURIComponent('https://tickets.example.com/1')}`;
  const { app, panel } = await openWorkbench(page, backend, path);

  await app.getByRole('button', { name: 'Pay in another app' }).click();
  await app.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(panel.getByLabel('Opened in other apps')).toContainText('examplepay://pay?order=1');
});
