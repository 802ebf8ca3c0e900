import { parseFeedUrl } from '@/shared/config/feedUrl';

test.each([
  ['https://feed.example.org', 'https://feed.example.org'],
  [' HTTPS://Feed.Example.org/V1//\n', 'https://feed.example.org/V1'],
  ['http://localhost:8787/', 'http://localhost:8787'],
  ['http://127.0.0.1:8787', 'http://127.0.0.1:8787'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
])('accepts %j', (given, expected) => {
  expect(parseFeedUrl(given)).toBe(expected);
});

test.each([
  [undefined, 'is not set'],
  [{}, 'is not set'],
  ['  ', 'is not set'],
  ['feed.example.org', 'is not a web address'],
  ['http://feed.example.org', 'must start with https://'],
  ['http://localhost.example.org', 'must start with https://'],
  ['http://127.0.0.1.example.org', 'must start with https://'],
  ['ftp://localhost', 'must start with https://'],
  ['https://fan:secret@feed.example.org', 'must not hold'],
  ['https://feed.example.org?key=1', 'must not hold'],
  ['https://feed.example.org#top', 'must not hold'],
])('refuses %j in one line', (given, cause) => {
  expect(() => parseFeedUrl(given)).toThrow(new RegExp(`^FEED_URL ${cause}.*$`));
});
