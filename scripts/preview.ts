import which from 'which';

/** Set PREVIEW_PORT to test against a server that is already running, such as `npm run dev`. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8089);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The browser named by CHROMIUM_PATH, else `chromium` on the PATH. */
export function findChromium(): string {
  return which.sync(process.env.CHROMIUM_PATH ?? 'chromium');
}
