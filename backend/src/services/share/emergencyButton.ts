import { region } from '@farelane/domain';

import { html } from './html';
import { renderIcon } from './icons';

export const emergencyButton = html`
  <a id="emergency-link" class="button danger" href="tel:${region.emergencyNumber}">
    ${renderIcon('phone')}Emergency? Call ${region.emergencyNumber}
  </a>
`;
