import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { IconTile, type Glyph } from '../display/icon.tsx';
import { useSpokenChange } from '../feedback/use-spoken-change.ts';
import { Column, Row } from '../layout/layout.tsx';
import { metrics, useIsTextLarge } from '../theme.ts';
import { Touchable } from './touchable.tsx';

interface Props {
  value: number;
  spokenValue: string;
  range: { min: number; max: number; step: number };
  labels: { less: string; more: string };
  onChange: (value: number) => void;
}

/** The children show the value. */
export function Stepper({
  value,
  spokenValue,
  range,
  labels,
  onChange,
  children,
}: PropsWithChildren<Props>) {
  const isStacked = useIsTextLarge();
  useSpokenChange(spokenValue);
  // A restored value may lie outside the range, and one step then brings it in.
  const less = Math.min(value - range.step, range.max);
  const more = Math.max(value + range.step, range.min);
  const stepTo = (next: number, icon: Glyph, label: string) => {
    const isOutOfRange = next < range.min || next > range.max;
    return (
      <Touchable
        aria-label={label}
        disabled={isOutOfRange}
        onPress={() => onChange(next)}
        style={isOutOfRange && { opacity: 0.4 }}
      >
        <IconTile of={icon} size={metrics.buttonHeight} />
      </Touchable>
    );
  };
  const shown = (
    <Column aria-live="polite" gap={0} grow={!isStacked}>
      {children}
    </Column>
  );
  return (
    <Column gap={8} style={isStacked && { marginBottom: 8 }}>
      {isStacked && shown}
      <Row gap={isStacked ? 32 : 8} style={{ justifyContent: 'center' }}>
        {stepTo(less, Minus, labels.less)}
        {!isStacked && shown}
        {stepTo(more, Plus, labels.more)}
      </Row>
    </Column>
  );
}
