import { decideNavigation, getHostName } from './webNavigation';

const PAGE_SOURCES = ['topFrame', 'subframe', 'newWindow'];
const SOURCES = ['link', ...PAGE_SOURCES];
const BLOCK = { action: 'block' };

describe('getHostName', () => {
  test.each([
    ['a port and path', 'https://tickets.example:8443/a?b#c', 'tickets.example'],
    ['upper case', 'HTTPS://Tickets.EXAMPLE', 'tickets.example'],
    ['user information', 'https://tickets.example:x@other.example/', 'other.example'],
    ['a backslash before @', 'https://other.example\\@tickets.example/', 'other.example'],
    ['@ in the fragment', 'https://other.example#@tickets.example', 'other.example'],
    [
      'a percent-encoded dot',
      'https://tickets.example%2eother.example',
      'tickets.example.other.example',
    ],
  ])('finds the host of a URL with %s', (_description, url, expectedHostName) => {
    expect(getHostName(url)).toBe(expectedHostName);
  });

  test('is empty for text that is not a URL', () => {
    expect(getHostName('tickets')).toBe('');
  });
});

describe('decideNavigation', () => {
  test.each(SOURCES)('loads https from a %s', source => {
    const url = 'https://tickets.example/1';

    expect(decideNavigation(url, source)).toEqual({ action: 'load', url });
  });

  test('loads the serialized form of an ambiguous URL', () => {
    expect(decideNavigation('https://other.example\\@tickets.example', 'link').url).toBe(
      'https://other.example/@tickets.example',
    );
  });

  test.each(['link', 'topFrame', 'newWindow'])('opens http from a %s externally', source => {
    const url = 'http://tickets.example/1';

    expect(decideNavigation(url, source)).toEqual({ action: 'openExternally', url });
  });

  test('blocks http in a subframe', () => {
    expect(decideNavigation('http://ads.example/', 'subframe')).toEqual(BLOCK);
  });

  test.each([
    'javascript:alert(1)',
    ' JaVa\tScript:alert(1)',
    'file:///notes.txt',
    'content://contacts/1',
    'https://',
    'tickets.example',
    '',
  ])('blocks %j from every source', url => {
    expect(SOURCES.map(source => decideNavigation(url, source))).toEqual(SOURCES.map(() => BLOCK));
  });

  test.each([
    ['data:text/html,form', ['subframe']],
    ['blob:https://tickets.example/1', ['subframe']],
    ['about:srcdoc', ['subframe']],
    ['about:blank', ['topFrame', 'subframe']],
  ])('allows %s only from %j', (url, expectedSources) => {
    const allowedSources = SOURCES.filter(
      source => decideNavigation(url, source).action !== 'block',
    );

    expect(allowedSources).toEqual(expectedSources);
  });

  test.each(PAGE_SOURCES)('hands a payment app scheme from a %s to that app', source => {
    const url = 'examplepay://pay?order=1';

    expect(decideNavigation(url, source)).toEqual({ action: 'openExternally', url });
  });

  test('blocks an app scheme in a link', () => {
    expect(decideNavigation('examplepay://pay?order=1', 'link')).toEqual(BLOCK);
  });
});

describe('decideNavigation for an intent URL', () => {
  const FALLBACK_URL = 'https://pay.example/web?order=1&lang=en';
  const FALLBACK_EXTRA = `S.browser_fallback_url=${encodeURIComponent(FALLBACK_URL)}`;

  function decideIntent(extras, target = '//pay?order=1') {
    return decideNavigation(`intent:${target}#Intent;${extras};end`, 'topFrame');
  }

  test('opens the URL with the scheme that the intent names', () => {
    expect(decideIntent('scheme=examplepay;package=example.pay')).toEqual({
      action: 'openExternally',
      url: 'examplepay://pay?order=1',
    });
  });

  test('opens a target that has its own scheme', () => {
    expect(decideIntent('package=example.pay', 'examplepay://pay').url).toBe('examplepay://pay');
  });

  test('keeps the https fallback for a phone without the app', () => {
    expect(decideIntent(`scheme=examplepay;${FALLBACK_EXTRA}`).fallbackUrl).toBe(FALLBACK_URL);
  });

  test('loads the fallback when the intent names no scheme', () => {
    expect(decideIntent(FALLBACK_EXTRA)).toEqual({ action: 'redirect', url: FALLBACK_URL });
  });

  test('drops a javascript: fallback', () => {
    const extras = 'scheme=examplepay;S.browser_fallback_url=javascript%3Aalert(1)';

    expect(decideIntent(extras).fallbackUrl).toBeUndefined();
  });

  test.each(['file', 'javascript', 'content', 'intent'])('blocks scheme=%s', scheme => {
    expect(decideIntent(`scheme=${scheme}`)).toEqual(BLOCK);
  });
});
