import fc from 'fast-check';

import { parsePageMessage } from '@/map-page/pageMessages';
import { decodePin, encodePins, PIN_TYPES } from '@/map-page/pinColumns';

const pinArbitrary = fc.record({
  id: fc.string(),
  name: fc.string({ unit: 'grapheme' }),
  type: fc.constantFrom(...PIN_TYPES),
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
  popularity: fc.nat(),
  hasWarning: fc.boolean(),
  isPending: fc.boolean(),
});

test('pins survive the columnar JSON form, to within a metre', () => {
  const property = fc.property(fc.array(pinArbitrary), (pins) => {
    const columns = JSON.parse(JSON.stringify(encodePins(pins)));

    pins.forEach((pin, index) => {
      const position = { lat: expect.closeTo(pin.lat, 4), lon: expect.closeTo(pin.lon, 4) };
      expect(decodePin(columns, index)).toEqual({ ...pin, ...position });
    });
  });

  fc.assert(property, { seed: 1 });
});

test('a page message is parsed', () => {
  const message = { type: 'longPress', position: { lat: 38.7, lon: 20.8 } };

  expect(parsePageMessage(JSON.stringify(message))).toEqual(message);
});

test.each([
  'not JSON',
  '{"type":"unknown"}',
  '{"type":"longPress","position":{"lat":null,"lon":1}}',
  '{"type":"tileRequests","requests":[{"key":"../queue/0/0","availableZoom":-1}]}',
])('a message outside the protocol is ignored: %s', (text) => {
  expect(parsePageMessage(text)).toBeNull();
});
