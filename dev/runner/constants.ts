import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = 'demo-farelane';

export const LOOPBACK_HOST = '127.0.0.1';
