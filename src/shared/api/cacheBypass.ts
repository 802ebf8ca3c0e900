/** expo/fetch ignores `cache`, yet OkHttp and URLSession each keep an HTTP cache beneath it. */
export const cacheBypass: { cache?: RequestCache; headers?: Record<string, string> } = {
  headers: { 'Cache-Control': 'no-cache, no-store' },
};
