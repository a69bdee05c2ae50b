interface Settings {
  firebaseOptions: { apiKey: string; appId: string; projectId: string };
  /** The origin that serves `/share/{shareToken}`, without a trailing slash. */
  shareBaseUrl: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value?.trim()) {
    throw new Error(`Missing setting ${name}: see frontend/.env.example`);
  }
  return value.trim();
}

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so each name appears twice.
export function readSettings(): Settings {
  return {
    firebaseOptions: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
    },
    shareBaseUrl: requireSetting(
      'EXPO_PUBLIC_SHARE_BASE_URL',
      process.env.EXPO_PUBLIC_SHARE_BASE_URL,
    ).replace(/\/+$/, ''),
  };
}
