import { formatInRegion, type OperatorProfile } from '@farelane/domain';
import { memo } from 'react';

import { OperatorFigures } from '../account/OperatorFigures';
import { badgeByOperatorStatus } from '../account/operatorStatus';
import { SendButton } from '../data/SendButton';
import { formatServiceArea } from '../feed/formatServiceArea';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import type { OperatorDecision } from './OperatorDecisionSheet';
import { UserRow } from './PersonRow';

interface OperatorCardProps {
  operator: OperatorProfile;
  onDecide: (decision: OperatorDecision) => void;
}

export const OperatorCard = memo(function OperatorCard({ operator, onDecide }: OperatorCardProps) {
  const { companyName, status } = operator;
  const joinedText = `Joined ${formatInRegion(operator.createdAt, 'd MMM yyyy')}`;
  // Account deletion empties the company name and leaves the profile suspended.
  if (companyName === '') {
    return (
      <Card>
        <InfoRow icon="trash-outline" title="Deleted account" detail={joinedText} />
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <Badge {...badgeByOperatorStatus[status]} />
        <Text variant="detail" color="secondaryText">
          {joinedText}
        </Text>
      </Row>
      <Text variant="section" role="heading">
        {companyName}
      </Text>
      <InfoRow icon="document-text-outline" title={`Licence ${operator.licenceNo}`} />
      <InfoRow icon="location-outline" title={formatServiceArea(operator)} />
      <UserRow userId={operator.userId} caption="Contact" />
      {operator.completedTripCount + operator.cancelledTripCount > 0 && (
        <OperatorFigures operator={operator} />
      )}
      <Row gap="sm">
        {status !== 'suspended' && (
          <SendButton
            label="Suspend"
            accessibilityLabel={`Suspend ${companyName}`}
            variant="danger"
            isCompact
            isFlexible
            onPress={() => onDecide({ operator, status: 'suspended' })}
          />
        )}
        {status !== 'approved' && (
          <SendButton
            label="Approve"
            accessibilityLabel={`Approve ${companyName}`}
            isCompact
            isFlexible
            onPress={() => onDecide({ operator, status: 'approved' })}
          />
        )}
      </Row>
    </Card>
  );
});
