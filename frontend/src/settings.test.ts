import { readSettings } from './settings';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_SHARE_BASE_URL: 'https://farelane.example/',
};

beforeEach(() => {
  Object.assign(process.env, SETTINGS);
});

it.each(Object.keys(SETTINGS))('names %s when it is empty', (name) => {
  Object.assign(process.env, { [name]: '' });
  expect(readSettings).toThrow(name);
});

it('removes a trailing slash from shareBaseUrl', () => {
  expect(readSettings().shareBaseUrl).toBe('https://farelane.example');
});
