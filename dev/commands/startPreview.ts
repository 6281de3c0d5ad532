import { TEST_LOGINS } from '../testLogins';
import { getConfiguredPort } from './ports';
import { startMetro, type MetroServer } from './startMetro';

/** Starts Metro for the API at `EXPO_PUBLIC_API_URL` or `defaultApiUrl`, and prints how to use it. */
export async function startPreview(defaultApiUrl: string): Promise<MetroServer> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || defaultApiUrl;
  const metro = await startMetro({ port: getConfiguredPort('RCT_METRO_PORT'), apiUrl });
  const { member, editor } = TEST_LOGINS;
  console.log(`
Sidestage is running. Press Ctrl-C to stop it.

  Preview  ${metro.previewUrl}
  API      ${apiUrl}
  Member   ${member.email} / ${member.password}
  Editor   ${editor.email} / ${editor.password}
`);
  return metro;
}
