import type { PermissionAdapter, PermissionStatus } from '../../../frontend/src/adapters/types';

const STATUSES: PermissionStatus[] = ['granted', 'undetermined', 'denied', 'blocked'];

interface PreviewPermission extends PermissionAdapter {
  grantPermission: () => void;
}

/** Granted, unless the URL's query names another status, as in `?location=blocked`. */
export function createPreviewPermission(queryParameter: string): PreviewPermission {
  const queryValue = new URLSearchParams(window.location.search).get(queryParameter);
  let status = STATUSES.find((candidate) => candidate === queryValue) ?? 'granted';
  return {
    getPermission: async () => status,
    // The simulated user accepts a first prompt and repeats an earlier refusal.
    requestPermission: async () => {
      status = status === 'undetermined' ? 'granted' : status;
      return status;
    },
    grantPermission: () => {
      status = 'granted';
    },
  };
}
