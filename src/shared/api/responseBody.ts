const MAX_BYTES = 1024 * 1024;

function checkSize(bytes: number) {
  if (bytes > MAX_BYTES) throw new Error('larger than the 1 MB limit');
}

/** Counts as it reads, since a chunked or compressed body doesn't declare its real size. */
async function readText(response: Response): Promise<string> {
  checkSize(Number(response.headers.get('Content-Length')));
  if (!response.body) return response.text();
  const reader = response.body.getReader();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.byteLength;
    checkSize(bytes);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

export async function readJson(response: Response): Promise<unknown> {
  const text = await readText(response);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error('not valid JSON', { cause });
  }
}
