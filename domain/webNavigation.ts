// `URL` is the WHATWG parser that Expo installs over React Native's partial class. Only its
// serialized `href` is opened, so no native parser can read another host from the same text.

/** `link` is a catalog link or a deep link. The others are requests of a page that is open. */
export type NavigationSource = 'link' | 'topFrame' | 'subframe' | 'newWindow';

type NavigationDecision =
  | { action: 'load'; url: string }
  /** Cancels the request and loads `url` instead. */
  | { action: 'redirect'; url: string }
  /** `fallbackUrl` is an https page to load when no app handles `url`. */
  | { action: 'openExternally'; url: string; fallbackUrl?: string }
  | { action: 'block' };

const BLOCK: NavigationDecision = { action: 'block' };

/** Content that a page generates for its own frames. */
const SUBFRAME_PROTOCOLS = ['about:', 'blob:', 'data:'];

/** These run script, read local data or address a component directly, so no app receives them. */
const NON_APP_PROTOCOLS = [
  ...SUBFRAME_PROTOCOLS,
  'content:',
  'file:',
  'filesystem:',
  'intent:',
  'javascript:',
  'view-source:',
];

function parseUrl(text: string): URL | undefined {
  return URL.canParse(text) ? new URL(text) : undefined;
}

/** Returns the host that `url` connects to, or '' if it has none. */
export function getHostName(url: string): string {
  return parseUrl(url)?.hostname ?? '';
}

/** `Linking` cannot open Android's `intent://path#Intent;scheme=name;…;end`, but can `name://path`. */
function decideIntentNavigation({ href }: URL): NavigationDecision {
  const [target = '', extrasText = ''] = href.slice('intent:'.length).split('#Intent;');
  const extras = new URLSearchParams(extrasText.replaceAll(';', '&'));
  const scheme = extras.get('scheme');
  const appUrl = parseUrl(scheme ? `${scheme}:${target}` : target);
  const fallback = parseUrl(extras.get('S.browser_fallback_url') ?? '');
  const fallbackUrl = fallback?.protocol === 'https:' ? fallback.href : undefined;

  if (appUrl && !NON_APP_PROTOCOLS.includes(appUrl.protocol)) {
    return { action: 'openExternally', url: appUrl.href, fallbackUrl };
  }
  return fallbackUrl ? { action: 'redirect', url: fallbackUrl } : BLOCK;
}

/** Decides whether `urlText` loads in the in-app browser, opens in another app or is blocked. */
export function decideNavigation(urlText: string, source: NavigationSource): NavigationDecision {
  const url = parseUrl(urlText);
  if (url?.protocol === 'https:') {
    return { action: 'load', url: url.href };
  }
  if (url?.protocol === 'http:') {
    return source === 'subframe' ? BLOCK : { action: 'openExternally', url: url.href };
  }
  if (!url || source === 'link') {
    return BLOCK;
  }
  const isGeneratedFrame = source === 'subframe' && SUBFRAME_PROTOCOLS.includes(url.protocol);
  const isBlankPage = source === 'topFrame' && url.href === 'about:blank';
  if (isGeneratedFrame || isBlankPage) {
    return { action: 'load', url: url.href };
  }
  if (url.protocol === 'intent:') {
    return decideIntentNavigation(url);
  }
  // Every payment app has its own scheme, and checkout forms often run in a subframe.
  return NON_APP_PROTOCOLS.includes(url.protocol)
    ? BLOCK
    : { action: 'openExternally', url: url.href };
}
