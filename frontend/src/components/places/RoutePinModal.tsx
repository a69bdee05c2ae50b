import type { ComponentProps } from 'react';

import { type RouteEnd, routeEndLabels } from '../../store/tripDraftStore';
import { FullScreenModal } from '../ui/FullScreenModal';
import { PinPicker } from './PinPicker';

type RoutePinModalProps = Omit<ComponentProps<typeof PinPicker>, 'title' | 'pinColor'> & {
  end: RouteEnd;
};

/** The pin picker for one end of a trip. Open while it is mounted. */
export function RoutePinModal({ end, ...pickerProps }: RoutePinModalProps) {
  const title = `${routeEndLabels[end]} pin`;
  return (
    <FullScreenModal label={title} onBack={pickerProps.onBack}>
      <PinPicker
        title={title}
        pinColor={end === 'pickup' ? 'success' : 'danger'}
        {...pickerProps}
      />
    </FullScreenModal>
  );
}
