import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import { useLiveData } from '../../hooks/useLiveData';
import type { Source } from '../../services/sources/source';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from './LoadingState';
import { StackScreen } from './StackScreen';

interface DocumentScreenProps<Model> {
  source: Source<Model | null>;
  /** Shown until the document is known. */
  title: string;
  missingTitle: string;
  children: (document: Model) => ReactNode;
}

/** A screen about one live document. Shows the loading and missing states in its place. */
export function DocumentScreen<Model>({
  source,
  title,
  missingTitle,
  children,
}: DocumentScreenProps<Model>) {
  const navigation = useNavigation();
  const document = useLiveData(source);
  // The key discards the screen's state when navigation points it at another document.
  if (document.data) return <Fragment key={source.key}>{children(document.data)}</Fragment>;
  return (
    <StackScreen title={title}>
      {document.data === undefined ? (
        <LoadingState loadable={document} />
      ) : (
        <EmptyState
          illustration={<EmptyIllustration icon="search-outline" />}
          title={missingTitle}
          detail="It may have been deleted."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </StackScreen>
  );
}
