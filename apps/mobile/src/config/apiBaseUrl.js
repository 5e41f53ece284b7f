const DEVELOPMENT_SERVER_PORT = 8000;

/**
 * Returns the server's base URL for a build.
 * @param {object} build
 * @param {string} [build.configuredUrl] HOLEWARD_API_URL at bundle time.
 * @param {boolean} build.isDevelopment
 * @param {string} [build.bundleUrl] Where the JavaScript bundle was loaded from.
 * @throws {Error} When a release build has no HTTPS URL.
 */
export default function resolveApiBaseUrl({ configuredUrl = '', isDevelopment, bundleUrl }) {
  const baseUrl = configuredUrl.trim().replace(/\/$/, '');
  if (!isDevelopment && !/^https:\/\//i.test(baseUrl)) {
    throw new Error(`A release build needs an https HOLEWARD_API_URL; got "${baseUrl}"`);
  }
  const bundleHost = bundleUrl?.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return baseUrl || `http://${bundleHost}:${DEVELOPMENT_SERVER_PORT}`;
}
