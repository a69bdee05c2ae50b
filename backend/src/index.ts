import { createFunctions } from './functions/createFunctions';

// No payment or push vendor is connected; docs/deployment.md says how to hand one in.
export const {
  requestCode,
  verifyCode,
  searchAddress,
  routeDistance,
  runCommand,
  serveSharePage,
  processDeadlines,
} = createFunctions({ payment: null, push: null });
