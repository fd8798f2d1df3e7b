import Constants from 'expo-constants';

const DEMO_PORT = 4000;

function findShopUrl(): string {
  const configured: unknown = Constants.expoConfig?.extra?.shopUrl;
  if (typeof configured === 'string') return configured.replace(/\/+$/, '');
  // Under `expo start`, the demo shop is expected on the computer that serves the code.
  const computer = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${computer}:${DEMO_PORT}`;
}

export const shopUrl = findShopUrl();
