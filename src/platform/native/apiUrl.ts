import Constants from 'expo-constants';

/**
 * Returns the API_URL that the app was built with. A bundle served by Metro has none, and uses
 * API_PORT on the machine that served it.
 */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl;
  if (!hostUri) throw new Error('API_URL was not set when this app was built.');
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra?.apiPort}`;
}
