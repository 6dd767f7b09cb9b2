import type { ExpoConfig } from 'expo/config';

function loadConfig(environment: { NODE_ENV: string; API_URL?: string }): ExpoConfig {
  const replacedEnvironment = jest.replaceProperty(process, 'env', environment as never);
  try {
    jest.resetModules();
    return jest.requireActual('../../app.config').default;
  } finally {
    replacedEnvironment.restore();
  }
}

test('a release build fails without API_URL', () => {
  expect(() => loadConfig({ NODE_ENV: 'production' })).toThrow('API_URL must be set');
});

test('a cleartext API_URL is refused', () => {
  const environment = { NODE_ENV: 'production', API_URL: 'http://api.example.com' };

  expect(() => loadConfig(environment)).toThrow('must start with https://');
});

test('a release allows no cleartext request on iOS', () => {
  const { ios } = loadConfig({ NODE_ENV: 'production', API_URL: 'https://api.example.com' });

  expect(ios?.infoPlist?.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('a development build needs no API_URL', () => {
  expect(loadConfig({ NODE_ENV: 'development' }).extra?.apiUrl).toBeUndefined();
});
