import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { FakeWebView } from '../../dev/fakes/FakeWebView';
import { pressControl, renderApp, settleApp } from '../../test/renderApp';

const TICKET_URL = 'https://tickets.example.com/1';
const FALLBACK_URL = 'https://pay.example.com/web';
const FALLBACK_EXTRA = `S.browser_fallback_url=${encodeURIComponent(FALLBACK_URL)}`;

async function renderBrowser(url = TICKET_URL, options = {}) {
  const phone = await renderApp(`browser?url=${encodeURIComponent(url)}`, options);
  await settleApp();
  return phone;
}

function queryWebView() {
  return screen.UNSAFE_queryByType(FakeWebView);
}

function requestFromPage(url, source = 'topFrame') {
  return settleApp(() => queryWebView().props.onRequest(url, source));
}

function removeOtherApps(phone) {
  jest.spyOn(phone.services.system, 'openUrl').mockRejectedValue(new Error('No activity found'));
}

test('shows the host of the page that a link led to', async () => {
  await renderBrowser();

  await pressControl('Follow a link');

  expect(screen.getByRole('heading', { name: 'checkout.example.com' })).toBeVisible();
});

test('goes back to the previous page', async () => {
  await renderBrowser();
  await pressControl('Follow a link');

  await pressControl('Previous page');

  expect(screen.getByText(TICKET_URL)).toBeVisible();
});

test('goes back a page with the Android back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderBrowser();
  await pressControl('Follow a link');

  await settleApp(() => addListener.mock.calls.findLast(([, listener]) => listener()));

  expect(screen.getByText(TICKET_URL)).toBeVisible();
});

test('closes from a page that has history', async () => {
  await renderBrowser();
  await pressControl('Follow a link');

  await pressControl('Close');

  expect(queryWebView()).toBeNull();
});

test('opens the current page in the system browser', async () => {
  const phone = await renderBrowser();
  await pressControl('Follow a link');

  await pressControl('Open in browser');

  expect(phone.device.getState().openedUrls).toEqual(['https://checkout.example.com/basket']);
});

test('hands a payment to its app', async () => {
  const phone = await renderBrowser();

  await pressControl('Pay in another app');
  await pressControl('Open');

  expect(phone.device.getState().openedUrls).toEqual(['examplepay://pay?order=1']);
});

test.each(['topFrame', 'subframe', 'newWindow'])(
  'asks before a %s opens another app',
  async source => {
    const phone = await renderBrowser();

    await requestFromPage('examplepay://pay', source);

    expect(screen.getByText('Open in another app?')).toBeOnTheScreen();
    expect(phone.device.getState().openedUrls).toEqual([]);
  },
);

test('opens no app when the user cancels', async () => {
  const phone = await renderBrowser();
  await requestFromPage('examplepay://pay');

  await pressControl('Cancel');

  expect(phone.device.getState().openedUrls).toEqual([]);
});

test('keeps the URL in question when the page requests another', async () => {
  const phone = await renderBrowser();
  await requestFromPage('examplepay://pay');
  await requestFromPage('otherapp://pay');

  await pressControl('Open');

  expect(phone.device.getState().openedUrls).toEqual(['examplepay://pay']);
});

describe('after three declined requests', () => {
  beforeEach(async () => {
    await renderBrowser();
    for (let count = 0; count < 3; count++) {
      await requestFromPage('examplepay://pay');
      await pressControl('Cancel');
    }
  });

  test('stops asking', async () => {
    await requestFromPage('examplepay://pay');

    expect(screen.queryByText('Open in another app?')).toBeNull();
  });

  test('asks again after a reload', async () => {
    await pressControl('Reload');

    await requestFromPage('examplepay://pay');

    expect(screen.getByText('Open in another app?')).toBeOnTheScreen();
  });
});

test('says when the payment app is missing', async () => {
  removeOtherApps(await renderBrowser());

  await pressControl('Pay in another app');
  await pressControl('Open');

  expect(screen.getByText('This page needs an app that isn’t on this phone.')).toBeOnTheScreen();
});

test('loads the fallback page of an intent whose app is missing', async () => {
  removeOtherApps(await renderBrowser());

  await requestFromPage(`intent://pay#Intent;scheme=examplepay;${FALLBACK_EXTRA};end`);
  await pressControl('Open');

  expect(screen.getByText(FALLBACK_URL)).toBeVisible();
});

test('loads the fallback page of an intent without a scheme', async () => {
  await renderBrowser();

  await requestFromPage(`intent://pay#Intent;${FALLBACK_EXTRA};end`);

  expect(screen.getByText(FALLBACK_URL)).toBeVisible();
});

test('loads a failed page on retry', async () => {
  const phone = await renderBrowser(TICKET_URL, { deviceState: { isOnline: false } });
  await settleApp(() => phone.device.setState({ isOnline: true }));

  await pressControl('Try again');

  expect(screen.getByText(TICKET_URL)).toBeVisible();
});

test('passes an http deep link to the system browser', async () => {
  const phone = await renderBrowser('http://tickets.example.com/1');

  expect(phone.device.getState().openedUrls).toEqual(['http://tickets.example.com/1']);
  expect(queryWebView()).toBeNull();
});

test.each(['browser?url=javascript:alert(1)', 'browser?url=file:///notes.txt', 'browser'])(
  'refuses the deep link %s',
  async path => {
    await renderApp(path);

    expect(screen.getByText('We can’t open this link')).toBeVisible();
  },
);
