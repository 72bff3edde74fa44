import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Touchable } from '../controls/touchable.tsx';
import { Column, Row } from '../layout/layout.tsx';
import { useColors, useIsTextLarge } from '../theme.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';

export interface RowContent {
  leading?: ReactNode;
  title?: string;
  detail?: string;
}

interface Props extends RowContent {
  /** Words at the row's end, which move beneath it when text is large. */
  trailing?: ReactNode;
  /** A drawing at the row's end. With neither, a row that can be pressed shows an arrow. */
  mark?: ReactNode;
  onPress?: () => unknown;
  /** What a press began is still under way. */
  isBusy?: boolean;
}

/** Below this width the words move under what leads the row, rather than being squeezed. */
const MIN_WORDS_WIDTH = 96;
/** Those words beside an icon. What trails the row moves beneath it rather than take this room. */
const MIN_BODY_WIDTH = 56 + MIN_WORDS_WIDTH;

const styles = StyleSheet.create({
  row: { paddingVertical: 12, rowGap: 4, justifyContent: 'flex-end' },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BODY_WIDTH, rowGap: 4 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_WORDS_WIDTH },
  fact: { paddingVertical: 12, rowGap: 2 },
});

const Spinner = () => <ActivityIndicator aria-hidden color={useColors().primary} />;

export function ListRow({ leading, title, detail, trailing, mark, onPress, isBusy }: Props) {
  const isStacked = useIsTextLarge();
  const arrow = onPress && !trailing && <Icon of={ChevronRight} size={20} directional />;
  const content = (
    <Row wrap={Boolean(trailing)} style={styles.row}>
      <Row wrap style={styles.body}>
        {leading}
        {title || detail ? (
          <Column gap={0} style={[styles.words, isStacked && { flexBasis: '100%' }]}>
            {title ? <Text variant="strong">{title}</Text> : null}
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </Column>
        ) : null}
        {isStacked && trailing}
      </Row>
      {!isStacked && trailing}
      {isBusy ? <Spinner /> : (mark ?? arrow)}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} aria-busy={isBusy}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

export function Fact({ label, value }: { label: string; value: ReactNode }) {
  return (
    <Row spread wrap style={styles.fact}>
      <Text color="muted">{label}</Text>
      {typeof value === 'string' ? <Text variant="strong">{value}</Text> : value}
    </Row>
  );
}
