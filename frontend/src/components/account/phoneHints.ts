import type { Role } from '@farelane/domain';

export const phoneHintByRole: Record<Role, string> = {
  rider: 'Shared with an operator only after you book and pay.',
  operator: 'Riders call this number when a trip has no driver’s number.',
};
