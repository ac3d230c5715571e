/** The address of `npm run dev:server`. */
const DEVELOPMENT_SERVER_URL = 'http://localhost:3000';
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]+\S*$/;
const TRAILING_SLASHES_PATTERN = /\/+$/;

/** Returns the server's base URL. configuredUrl is the TINLESS_SERVER_URL build setting. */
export function resolveServerUrl({ configuredUrl, isDebugBuild }) {
  if (!isDebugBuild && !HTTPS_URL_PATTERN.test(configuredUrl)) {
    throw new Error(`TINLESS_SERVER_URL must be an https:// URL in a release build, received "${configuredUrl}"`);
  }
  return (configuredUrl || DEVELOPMENT_SERVER_URL).replace(TRAILING_SLASHES_PATTERN, '');
}
