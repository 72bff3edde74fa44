import { useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { metrics, useColors } from '../theme.ts';
import { Pinned } from './pinned.tsx';

/** A long message in large text scrolls, so that both the screen and its main action stay in view. */
export function Footer({ children }: PropsWithChildren) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const showAction = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showAction}
      onLayout={showAction}
      style={[styles.frame, { borderTopColor: useColors().line }]}
      contentContainerStyle={styles.content}
    >
      <Pinned>{children}</Pinned>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '55%', borderTopWidth: StyleSheet.hairlineWidth },
  content: { gap: 8, paddingHorizontal: metrics.margin, paddingVertical: 12 },
});
