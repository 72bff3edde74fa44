import type { Locale } from '@city/domain';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useLocale } from '../../i18n/index.ts';
import { metrics } from '../theme.ts';

export const centredColumn: ViewStyle = {
  width: '100%',
  maxWidth: metrics.columnWidth,
  alignSelf: 'center',
};

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left. */
  grow?: boolean;
}

const styles = StyleSheet.create({
  gap: { gap: metrics.gap },
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

const spacing = (gap?: number, grow?: boolean) => [
  gap === undefined ? styles.gap : gap > 0 && { gap },
  grow && styles.grow,
];

export function Column({ gap, grow, style, ...props }: Props) {
  return <View {...props} style={[spacing(gap, grow), style]} />;
}

export function Row({
  gap,
  grow,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  const flow = [styles.row, wrap && styles.wrap, spread && styles.spread];
  return <View {...props} style={[spacing(gap, grow), flow, style]} />;
}

/** Lays its children out in a language's direction, so that switching needs no restart. */
export function Directed({ locale, style, ...props }: ViewProps & { locale?: Locale }) {
  const current = useLocale();
  const lang = locale ?? current;
  const direction = lang === 'ar' ? 'rtl' : 'ltr';
  if (Platform.OS === 'web') return <View {...props} {...{ dir: direction, lang }} style={style} />;
  return <View {...props} style={[{ direction }, style]} />;
}
