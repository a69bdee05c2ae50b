import type { Trip } from '@farelane/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useAdapters } from '../../adapters/AdaptersContext';
import { useCommand } from '../../hooks/useAction';
import { useShareUrl } from '../../hooks/useShareUrl';
import { LoadingState } from '../data/LoadingState';
import { SendButton } from '../data/SendButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CardListSkeleton } from '../ui/CardListSkeleton';
import { openLink } from '../ui/links';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ContactShareList } from './ContactShareList';
import { formatShareMessage } from './tripWording';

export function ShareTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const { system } = useAdapters();
  const shareUrl = useShareUrl(trip.id);
  const url = shareUrl.data;
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Share this trip"
      footer={
        url && (
          <>
            <Button
              label="Share link"
              icon="share-outline"
              onPress={() => void system.shareText(formatShareMessage(trip, url))}
            />
            <ReplaceLinkButton tripId={trip.id} />
          </>
        )
      }
    >
      <Text color="secondaryText">
        Anyone with the link sees the car, its plate and your arrival time. They don’t need the app.
      </Text>
      {url ? (
        <>
          <LinkButtons url={url} />
          <ContactShareList message={formatShareMessage(trip, url)} onLeave={onClose} />
        </>
      ) : (
        <LoadingState loadable={shareUrl} skeleton={<CardListSkeleton cardCount={1} />} />
      )}
    </Sheet>
  );
}

function LinkButtons({ url }: { url: string }) {
  const [copiedUrl, setCopiedUrl] = useState<string | null>(null);
  const isCopied = copiedUrl === url;
  useAnnouncement(isCopied ? 'Link copied' : null);

  async function copyLink() {
    if (await setStringAsync(url)) setCopiedUrl(url);
  }

  return (
    <Row gap="sm" canWrap>
      <Button
        label={isCopied ? 'Copied' : 'Copy link'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        variant="neutral"
        isCompact
        isFlexible
        onPress={() => void copyLink()}
      />
      <Button
        label="Open link"
        icon="open-outline"
        variant="neutral"
        isCompact
        isFlexible
        onPress={() => void openLink(url)}
      />
    </Row>
  );
}

/** Asks first, since a slip would cut off everyone who follows the trip. */
function ReplaceLinkButton({ tripId }: { tripId: string }) {
  const replaceShareLink = useCommand('replaceShareLink');
  const [step, setStep] = useState<'idle' | 'confirming' | 'replaced'>('idle');

  async function replaceLink() {
    if ((await replaceShareLink.run({ tripId })).isOk) setStep('replaced');
  }

  switch (step) {
    case 'idle':
      return (
        <SendButton
          label="Replace link"
          variant="dangerText"
          onPress={() => setStep('confirming')}
        />
      );
    case 'confirming':
      return (
        <>
          <Banner
            tone={replaceShareLink.failure ? 'danger' : 'warning'}
            title={replaceShareLink.errorMessage ?? 'The link you’ve sent will stop working'}
          />
          <Row gap="sm" canWrap>
            <Button
              label="Keep link"
              variant="neutral"
              isCompact
              isFlexible
              onPress={() => setStep('idle')}
            />
            <SendButton
              label="Yes, replace it"
              variant="danger"
              isCompact
              isFlexible
              isLoading={replaceShareLink.isPending}
              onPress={() => void replaceLink()}
            />
          </Row>
        </>
      );
    case 'replaced':
      return (
        <Banner
          tone="success"
          title="You have a new link"
          detail="The old one no longer works. Send this one to the people you trust."
        />
      );
  }
}
