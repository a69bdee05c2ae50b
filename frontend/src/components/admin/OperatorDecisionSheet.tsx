import type { CommandInput, OperatorProfile } from '@farelane/domain';
import type { ComponentProps } from 'react';

import { useCommand } from '../../hooks/useAction';
import { showToast } from '../../store/toastStore';
import { SendSheet } from '../data/SendSheet';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';

export interface OperatorDecision {
  operator: OperatorProfile;
  status: CommandInput<'setOperatorStatus'>['status'];
}

interface DecisionText {
  verb: string;
  consequences: ComponentProps<typeof InfoRow>[];
}

const textByStatus: Record<OperatorDecision['status'], DecisionText> = {
  approved: {
    verb: 'Approve',
    consequences: [
      { icon: 'pricetag-outline', title: 'They can quote and take paid trips at once' },
      {
        icon: 'person-outline',
        title: 'They get a rider’s name, number and address after payment',
      },
      { icon: 'notifications-outline', title: 'We notify them' },
    ],
  },
  suspended: {
    verb: 'Suspend',
    consequences: [
      { icon: 'pricetag-outline', title: 'They can’t quote, and open quotes are withdrawn' },
      {
        icon: 'close-circle-outline',
        title: 'Trips not yet started are cancelled and fully refunded',
        detail: 'Approving them again doesn’t bring these back.',
      },
      { icon: 'car-outline', title: 'Trips with a rider on board can finish' },
    ],
  },
};

/** Open while it is mounted. */
export function OperatorDecisionSheet({
  operator,
  status,
  onClose,
}: OperatorDecision & { onClose: () => void }) {
  const command = useCommand('setOperatorStatus');
  const { verb, consequences } = textByStatus[status];

  async function saveDecision(): Promise<void> {
    if (!(await command.run({ operatorId: operator.userId, status })).isOk) return;
    onClose();
    showToast({ title: `${operator.companyName} is ${status}`, tone: 'success' });
  }

  return (
    <SendSheet
      isVisible
      title={`${verb} this operator?`}
      confirmLabel={`${verb} operator`}
      isDestructive={status === 'suspended'}
      isLoading={command.isPending}
      error={command.errorMessage}
      onConfirm={saveDecision}
      onClose={onClose}
    >
      <Card variant="inset">
        <InfoRow
          icon="business-outline"
          title={operator.companyName}
          detail={`Licence ${operator.licenceNo}`}
        />
      </Card>
      {consequences.map((consequence) => (
        <InfoRow key={consequence.title} {...consequence} />
      ))}
    </SendSheet>
  );
}
