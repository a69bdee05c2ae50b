import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

/** Whether the user has closed the notification banner on Home. */
export const usePermissionBannerStore = createPersistedStore({
  name: 'permissionBanner',
  scope: 'account',
  schema: z.object({ isDismissed: z.boolean() }),
  initialState: { isDismissed: false },
});
