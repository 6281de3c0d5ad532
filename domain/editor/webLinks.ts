import { compact, uniq } from 'es-toolkit';
import { getHostName } from '../webNavigation';
import type { PasteResult } from './types';

const ADDRESS_WITHOUT_SCHEME = /^([\p{L}\d-]+\.)+\p{L}{2,}(:\d+)?([/?#]|$)/u;

/** A domain also stands for its subdomains, so the more specific one comes first. */
const SERVICE_NAMES_BY_DOMAIN = {
  'music.amazon.com': 'Amazon Music',
  'music.amazon.co.uk': 'Amazon Music',
  'music.apple.com': 'Apple Music',
  'itunes.apple.com': 'Apple Music',
  'audiomack.com': 'Audiomack',
  'bandcamp.com': 'Bandcamp',
  'deezer.com': 'Deezer',
  'melon.com': 'Melon',
  'qobuz.com': 'Qobuz',
  'soundcloud.com': 'SoundCloud',
  'spotify.com': 'Spotify',
  'spotify.link': 'Spotify',
  'tidal.com': 'Tidal',
  'music.youtube.com': 'YouTube Music',
  'youtube.com': 'YouTube',
  'youtu.be': 'YouTube',
};

/** Returns `text` as an http or https URL, or null. An address without a scheme gets `https://`. */
export function parseWebUrl(text: string): string | null {
  const address = text.trim();
  const url = ADDRESS_WITHOUT_SCHEME.test(address) ? `https://${address}` : address;
  return /^https?:\/\/\S+$/i.test(url) && URL.canParse(url) ? url : null;
}

/** Like `parseWebUrl`, for https only: phones refuse to load other images. */
export function parseImageUrl(text: string): string | null {
  const url = parseWebUrl(text);
  return url && /^https:/i.test(url) ? url : null;
}

/** Names the streaming service at `url`. Any other site is named by its host. */
export function getServiceName(url: string): string {
  const hostName = getHostName(url);
  const service = Object.entries(SERVICE_NAMES_BY_DOMAIN).find(([domain]) =>
    `.${hostName}`.endsWith(`.${domain}`),
  );
  return service?.[1] ?? hostName.replace(/^www\./, '');
}

function findUrls(line: string): string[] {
  const words = line.split(/[\s<>"]+|[,;](?=https?:)/);
  return compact(words.map(word => parseWebUrl(word.replace(/[,;.]$/, ''))));
}

/** Finds the links in `text`. Words around a link are ignored, but each line must have one. */
export function parseLinkList(text: string): PasteResult<{ label: string; url: string }> {
  const lines = text.split('\n');
  const invalidIndex = lines.findIndex(line => line.trim() !== '' && findUrls(line).length === 0);
  if (invalidIndex >= 0) {
    return { rows: [], error: `Line ${invalidIndex + 1} has no web address` };
  }
  return { rows: uniq(lines.flatMap(findUrls)).map(url => ({ label: getServiceName(url), url })) };
}
