import { type ReactNode, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { SheetScrollContext } from '../ui/sheetScrollContext';

interface ScrollTargetProps {
  /** Each new value other than null scrolls the sheet to `children`. */
  trigger: object | string | null;
  children: ReactNode;
}

export function ScrollTarget({ trigger, children }: ScrollTargetProps) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(SheetScrollContext);
  useEffect(() => {
    if (trigger !== null && viewRef.current) scrollToView(viewRef.current);
  }, [trigger, scrollToView]);
  return (
    <View ref={viewRef} collapsable={false} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
