/** A Cache-Control header of our own would need the feed's CORS rules to allow it. */
export const cacheBypass = { cache: 'no-store' };
