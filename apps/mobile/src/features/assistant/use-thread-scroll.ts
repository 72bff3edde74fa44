import { useRef, type ComponentRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

export const END_PADDING = 8;

/**
 * Keeps the end of the thread in view. A reply at the end is scrolled to its first line, which
 * for one that fits comes to the same.
 */
export function useThreadScroll(endsWith: 'reply' | 'other' | undefined) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const heights = useRef({ thread: 0, reply: 0 });

  const scroll = () => {
    const { thread, reply } = heights.current;
    if (endsWith === 'reply')
      ref.current?.scrollTo({ y: thread - END_PADDING - reply, animated: false });
    else if (endsWith) ref.current?.scrollToEnd({ animated: false });
  };
  const measured = (part: 'thread' | 'reply', height: number) => {
    heights.current[part] = height;
    scroll();
  };

  return {
    scrollProps: {
      ref,
      onLayout: scroll,
      onContentSizeChange: (_width: number, height: number) => measured('thread', height),
    },
    onReplyLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      measured('reply', nativeEvent.layout.height),
  };
}
