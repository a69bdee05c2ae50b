import { useStackNavigation } from '../../hooks/useStackNavigation';
import { StackScreen } from '../data/StackScreen';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { EmptyState } from '../ui/EmptyState';
import { useAnnouncement } from '../ui/useAnnouncement';

const TITLE = 'This request has closed';

/** A request that was deleted, or that closed without this operator's quote and so is unreadable. */
export function UnavailableRequestView() {
  const navigation = useStackNavigation();
  useAnnouncement(TITLE);
  return (
    <StackScreen title="Request">
      <EmptyState
        illustration={<EmptyIllustration icon="time-outline" />}
        title={TITLE}
        detail="It was booked, cancelled or ran out of time."
        action={{ label: 'See open requests', onPress: () => navigation.popToTop() }}
      />
    </StackScreen>
  );
}
