import { startMetro } from '../../dev/commands/startMetro';

/** Starts Metro and builds the preview, unless `PREVIEW_URL` names one that is running. */
export default async function startPreview() {
  if (process.env.PREVIEW_URL) {
    return;
  }
  // Each test tells the preview the address of its worker's server.
  const metro = await startMetro({ port: 0, apiUrl: '' });
  const response = await fetch(`${metro.previewUrl}/dev/preview.bundle?platform=web`);
  const bundleText = await response.text();
  if (!response.ok) {
    throw new Error(`Metro returned ${response.status} for the preview bundle: ${bundleText}`);
  }
  process.env.PREVIEW_URL = metro.previewUrl;
  return metro.stopProcess;
}
