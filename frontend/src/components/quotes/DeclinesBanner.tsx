import { formatCount } from '@farelane/domain';

import { useLiveData } from '../../hooks/useLiveData';
import { getBoardDeclinesSource } from '../../services/sources/quoteBoardSources';
import { Banner } from '../ui/Banner';

interface DeclinesBannerProps {
  requestId: string;
  onRaiseOffer: () => void;
}

export function DeclinesBanner({ requestId, onRaiseOffer }: DeclinesBannerProps) {
  const { data: declines = [] } = useLiveData(getBoardDeclinesSource(requestId));
  if (declines.length === 0) return null;

  const title = `${formatCount(declines.length, 'operator')} declined`;
  const tooLowCount = declines.filter(({ reason }) => reason === 'priceTooLow').length;
  if (tooLowCount === 0) return <Banner tone="neutral" title={title} />;
  return (
    <Banner
      tone="warning"
      icon="trending-up-outline"
      title={title}
      detail={`${tooLowCount === declines.length ? 'They' : tooLowCount} said your offer is too low. Raise it and they’ll see your request again.`}
      action={{ label: 'Offer more', onPress: onRaiseOffer }}
    />
  );
}
