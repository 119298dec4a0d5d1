import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GlyphTile } from '@/components/ui/GlyphTile';
import { Line } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import type { IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** The most of the window's height that docked notices take before they scroll. */
const DOCK_SHARE = 0.25;

const IsDocked = createContext(false);

/** The notices inside are strips from edge to edge, and not cards. */
export function NoticeDock({ children }: { children: ReactNode }) {
  const { height } = useWindowLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.dock, { maxHeight: height * DOCK_SHARE }]}
    >
      <IsDocked value>{children}</IsDocked>
    </ScrollView>
  );
}

interface NoticeProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons for what to do about it. */
  children?: ReactNode;
}

export function Notice({
  title,
  detail,
  icon = 'warning',
  tone = 'warning',
  children,
}: NoticeProps) {
  const { hasLargeText } = useWindowLayout();
  const isDocked = useContext(IsDocked);
  return (
    <Panel isFlush role="alert" aria-live="polite" style={isDocked && styles.docked}>
      <Line wraps gap={0} style={styles.notice}>
        <Line gap={SPACE.inset} style={[styles.message, hasLargeText && styles.wholeLine]}>
          <GlyphTile icon={icon} tone={tone} />
          <TitleAndDetail kind="title" title={title} detail={detail} />
        </Line>
        {children && (
          <Line wraps gap={0} style={styles.buttons}>
            {children}
          </Line>
        )}
      </Line>
    </Panel>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 0, flexShrink: 0 },
  docked: { borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
  notice: { paddingHorizontal: SPACE.inset, justifyContent: 'flex-end' },
  wholeLine: { flexBasis: '100%' },
  buttons: { flexShrink: 1, justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexBasis: 200, paddingVertical: SPACE.cards },
});
