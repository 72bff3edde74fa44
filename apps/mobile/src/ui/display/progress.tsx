import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card } from '../layout/card.tsx';
import { useColors, useIsTextLarge, type ColorName } from '../theme.ts';

// Both only illustrate a figure that is written beside them, so screen readers skip them.

export function ProgressBar({
  fraction,
  color,
  track,
}: {
  fraction: number;
  color: ColorName;
  track: ColorName;
}) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ borderRadius: 3, backgroundColor: colors[track] }}>
      <View
        style={{
          width: `${fraction * 100}%`,
          height: 6,
          borderRadius: 3,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}

const SIZE = 256;
const STROKE = 14;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Large text does not fit in a ring, and gets a bar beneath it instead. */
export function ProgressRing({
  fraction,
  color,
  children,
}: PropsWithChildren<{ fraction: number; color: ColorName }>) {
  const colors = useColors();
  if (useIsTextLarge()) {
    return (
      <Card>
        <View style={{ alignItems: 'center' }}>{children}</View>
        <ProgressBar fraction={fraction} color={color} track="line" />
      </Card>
    );
  }
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.line} fill={colors.surface} />
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: 2 * STROKE,
    gap: 4,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
