import { type ReactNode, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { SheetScrollContext } from '../ui/sheetScrollContext';
import type { TripFormState } from './useTripForm';

interface FormSectionProps {
  tripForm: TripFormState;
  fields: string[];
  children: ReactNode;
}

/** Scrolls into view when Send request stops at one of its `fields`. */
export function FormSection({ tripForm: { rejection }, fields, children }: FormSectionProps) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(SheetScrollContext);
  const ownRejection = rejection && fields.includes(rejection.field) ? rejection : null;
  useEffect(() => {
    if (ownRejection && viewRef.current) scrollToView(viewRef.current);
  }, [ownRejection, scrollToView]);
  return (
    <View ref={viewRef} collapsable={false} style={styles.section}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
