const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', ''];

/** Firestore's browser build requests this after a connection error. The test browser cannot resolve its host. */
const CONNECTIVITY_PROBE_URL = /^https?:\/\/www\.google\.com\/images\/cleardot\.gif/;

/** What Chromium and Firestore log for a refused request or a lost connection, which tests cause on purpose. */
const NETWORK_ERROR_TEXT = /^Failed to load resource|Could not reach Cloud Firestore backend/;

/** Appends to `errors` each uncaught error, unexpected console error and outside request in `context`. */
export function collectPageErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(`Uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_TEXT.test(message.text()))
      errors.push(`Console error: ${message.text()}`);
  });
  context.on('request', (request) => {
    const url = request.url();
    if (!LOOPBACK_HOSTS.includes(new URL(url).hostname) && !CONNECTIVITY_PROBE_URL.test(url))
      errors.push(`Outside request: ${url}`);
  });
}
