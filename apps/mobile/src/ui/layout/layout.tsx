import type { Locale } from '@city/domain';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';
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

export function Column({ gap = metrics.gap, grow, style, ...props }: Props) {
  return <View {...props} style={[{ gap }, grow && { flex: 1 }, style]} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  const flow: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <Column {...props} style={[flow, style]} />;
}

/** Lays its children out in a language's direction, so that switching needs no restart. */
export function Directed({ locale, style, ...props }: ViewProps & { locale?: Locale }) {
  const current = useLocale();
  const lang = locale ?? current;
  const direction = lang === 'ar' ? 'rtl' : 'ltr';
  if (Platform.OS === 'web') return <View {...props} {...{ dir: direction, lang }} style={style} />;
  return <View {...props} style={[{ direction }, style]} />;
}
