import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { metrics, TextLimitContext } from '../theme.ts';

/** A screen has room for text at 200% when it is twice this high. */
const HEIGHT_PER_SCALE = 420;

/** For what never scrolls away. On a short screen its text grows less, to leave room for the rest. */
export function Pinned({ children }: PropsWithChildren) {
  const limit = Math.max(metrics.pinnedTextScale, useWindowDimensions().height / HEIGHT_PER_SCALE);
  return <TextLimitContext value={limit}>{children}</TextLimitContext>;
}
