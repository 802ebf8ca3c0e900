// app.config.ts loads this file too, so it imports nothing.

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const EXAMPLE = 'such as https://feed.example.org/v1';

function toUrl(text: string): URL {
  try {
    return new URL(text);
  } catch {
    throw new Error(`FEED_URL is not a web address. Give it in full, ${EXAMPLE}`);
  }
}

/** The feed's address with no trailing slash. Throws one line that says what to change. */
export function parseFeedUrl(value: unknown): string {
  if (typeof value !== 'string' || value.trim() === '') {
    throw new Error(`FEED_URL is not set. Set it to the league feed's address, ${EXAMPLE}`);
  }
  const url = toUrl(value.trim());
  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && LOOPBACK.test(url.hostname))) {
    throw new Error('FEED_URL must start with https:// (or http:// for localhost).');
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('FEED_URL must not hold a user name, password, query string or fragment.');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}
