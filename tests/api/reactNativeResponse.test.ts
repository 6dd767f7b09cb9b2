// A phone's global Response is whatwg-fetch's, whereas the other tests run with Node's.
import { fetchWithTimeout } from '@/api/fetchWithTimeout';

const NodeResponse = Response;

function fetchBytes(bytes: Uint8Array<ArrayBuffer>, contentType: string): Promise<Response> {
  const response = new NodeResponse(bytes, { headers: { 'Content-Type': contentType } });
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(response);
  return fetchWithTimeout(new Request('https://api.example.com/'));
}

beforeEach(() => {
  globalThis.Response = jest.requireActual('whatwg-fetch').Response;
});

afterEach(() => {
  globalThis.Response = NodeResponse;
});

test('JSON is decoded as UTF-8', async () => {
  const response = await fetchBytes(new TextEncoder().encode('"Göcek ⚓"'), 'application/json');

  expect(await response.json()).toBe('Göcek ⚓');
});

test.each([[[]], [[0, 128, 255]]])('the binary body %j needs no Blob', async (values) => {
  const response = await fetchBytes(Uint8Array.from(values), 'application/octet-stream');
  const readBlob = jest.fn();
  response.blob = readBlob;

  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual(values);
  expect(readBlob).not.toHaveBeenCalled();
});
