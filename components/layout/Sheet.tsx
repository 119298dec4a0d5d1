import type { ReactNode, RefObject } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { SheetFrame, type SheetFrameProps } from '@/components/layout/SheetFrame';
import { NoticeDock } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { useFieldInView } from '@/hooks/useFieldInView';

interface SheetProps extends SheetFrameProps {
  /** News that must be seen wherever the content is scrolled to. */
  status?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A sheet whose content scrolls, and may hold rows that are reordered by dragging. */
export function Sheet({ status, scrollRef, children, ...frame }: SheetProps) {
  const keepFieldInView = useFieldInView(scrollRef);
  return (
    <SheetFrame {...frame}>
      <ScrollViewContainer
        {...keepFieldInView}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollViewContainer>
      {status && <NoticeDock>{status}</NoticeDock>}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.md },
});
