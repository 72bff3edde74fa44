import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { metrics } from './theme.ts';

/** One line that scrolls sideways, from edge to edge of the screen. */
export function Strip({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -metrics.margin }}
      contentContainerStyle={{ paddingHorizontal: metrics.margin }}
    >
      {children}
    </ScrollView>
  );
}
