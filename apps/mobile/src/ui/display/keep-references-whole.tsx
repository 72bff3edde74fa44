import { REFERENCE } from '@city/client';
import type { ReactNode } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

const WORD_JOINER = '\u2060';

const ONE_BLOCK = { display: 'inline-block' } as unknown as TextStyle;

/**
 * Moves a reference to the next line instead of breaking it at a hyphen. One that is wider than a
 * whole line still wraps. A phone needs invisible joiners for this, which must not be copied.
 */
export function keepReferencesWhole(text: string, isSelectable = false): ReactNode {
  if (Platform.OS !== 'web') {
    if (isSelectable) return text;
    return text.replace(REFERENCE, (reference) => reference.replaceAll('-', `-${WORD_JOINER}`));
  }
  return text.split(REFERENCE).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={ONE_BLOCK}>
        {part}
      </Text>
    ),
  );
}
