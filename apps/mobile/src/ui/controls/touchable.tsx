import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { metrics } from '../theme.ts';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style'];
  onPress?: () => unknown;
}

const styles = StyleSheet.create({
  target: {
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    justifyContent: 'center',
  },
});

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, ...props }: Props) {
  return (
    <Pressable
      role="button"
      // A browser otherwise waits before it dims, and a quick tap shows nothing.
      {...{ delayPressIn: 0 }}
      {...props}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [styles.target, style, pressed && { opacity: 0.6 }]}
    />
  );
}
