import type { Role } from '@farelane/domain';
import type { ComponentProps } from 'react';

import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { SectionHeader } from '../ui/SectionHeader';

type Consequence = ComponentProps<typeof InfoRow>;

const removedForEveryone: Consequence[] = [
  { icon: 'person-outline', title: 'Your sign-in, name and phone number' },
  { icon: 'location-outline', title: 'Addresses, locations and share links' },
  { icon: 'chatbox-outline', title: 'Notes, comments, notifications and drafts' },
];

const removedByRole: Record<Role, Consequence[]> = {
  rider: [
    { icon: 'people-outline', title: 'Trusted contacts and saved places' },
    { icon: 'pricetag-outline', title: 'Open requests, which are cancelled for you' },
  ],
  operator: [
    { icon: 'business-outline', title: 'Your company details, cars and drivers' },
    { icon: 'pricetag-outline', title: 'Open quotes, which are withdrawn for you' },
  ],
};

export function DeletionConsequences({ role }: { role: Role }) {
  return (
    <>
      <Card>
        <SectionHeader title="What is removed" />
        {[...removedForEveryone, ...removedByRole[role]].map((consequence) => (
          <InfoRow key={consequence.title} iconColor="danger" {...consequence} />
        ))}
      </Card>
      <Card>
        <SectionHeader title="What stays" />
        <InfoRow
          icon="receipt-outline"
          title="Past trips, without your name"
          detail={`Amounts, dates, localities and stars stay, so that each ${role === 'rider' ? 'operator' : 'rider'}’s records are complete.`}
        />
      </Card>
    </>
  );
}
