// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { createAppConfig } from '../../frontend/app.config';

export default () =>
  createAppConfig({
    name: 'Farelane Dev',
    slug: 'farelane-dev',
    applicationId: 'com.farelane.app.dev',
    assetsDirectory: '../../frontend/assets',
  });
