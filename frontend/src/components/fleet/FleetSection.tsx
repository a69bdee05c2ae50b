import { limits } from '@farelane/domain';
import type { ReactElement } from 'react';

import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { NoTripsIllustration } from '../illustrations/NoTripsIllustration';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';

const emptyStateByKind = {
  car: {
    illustration: <NoTripsIllustration />,
    title: 'No cars yet',
    detail: 'Save your cars once, and quote with them in two taps.',
  },
  driver: {
    illustration: <EmptyIllustration icon="people-outline" />,
    title: 'No drivers yet',
    detail: 'Save your drivers, so that you never retype a name or number.',
  },
};

export type FleetKind = keyof typeof emptyStateByKind;

export function FleetSection({ kind, rows }: { kind: FleetKind; rows: ReactElement[] }) {
  if (rows.length === 0) return <EmptyState {...emptyStateByKind[kind]} />;
  const footnote =
    rows.length < limits.maxFleetSize
      ? `Each quote starts with a ${kind} ${kind === 'car' ? 'that fits and is' : 'who is'} free at that time.`
      : `You can save up to ${limits.maxFleetSize} ${kind}s. Remove one to add another.`;
  return (
    <ListGroup dividerIndent={0} footnote={footnote}>
      {rows}
    </ListGroup>
  );
}
