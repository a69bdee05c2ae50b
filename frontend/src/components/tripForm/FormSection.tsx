import type { ReactNode } from 'react';

import { ScrollTarget } from './ScrollTarget';
import type { TripFormState } from './useTripForm';

interface FormSectionProps {
  tripForm: TripFormState;
  fields: string[];
  children: ReactNode;
}

/** Scrolls into view when Send request stops at one of its `fields`. */
export function FormSection({ tripForm: { rejection }, fields, children }: FormSectionProps) {
  const isRejected = rejection !== null && fields.includes(rejection.field);
  return <ScrollTarget trigger={isRejected ? rejection : null}>{children}</ScrollTarget>;
}
