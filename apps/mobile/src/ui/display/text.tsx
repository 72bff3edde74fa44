import { use } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useIsRightToLeft } from '../../i18n/index.ts';
import { fonts, TextScaleContext, useColors, useTextScale, type ColorName } from '../theme.ts';
import { keepReferencesWhole } from './keep-references-whole.tsx';

const variants = StyleSheet.create({
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 24 },
  heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 27 },
  title: { fontFamily: fonts.strong, fontSize: 26, lineHeight: 38 },
  display: {
    fontFamily: fonts.strong,
    fontSize: 40,
    lineHeight: 52,
    fontVariant: ['tabular-nums'],
  },
});

const flows = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'start', flexShrink: 1 },
  rtl: { writingDirection: 'rtl', textAlign: 'start', flexShrink: 1 },
  centred: { textAlign: 'center' },
});

/** Text that is large already grows less, as the systems' own headings do. */
const MAX_SCALE: Partial<Record<keyof typeof variants, number>> = { title: 1.4, display: 1.3 };

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  color,
  centred,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: Props) {
  const colors = useColors();
  const writingDirection = useIsRightToLeft() ? 'rtl' : 'ltr';
  const scale = useTextScale(maxFontSizeMultiplier ?? MAX_SCALE[variant]);
  // Android would hold the letters to their limit, and let the line's height grow on.
  const isAtLimit = scale < use(TextScaleContext);
  const isEnlargedHere = isAtLimit || (Platform.OS === 'web' && scale > 1);
  return (
    <NativeText
      allowFontScaling={!isAtLimit}
      {...props}
      // Left to itself, a browser takes the direction from the first letter.
      {...{ dir: writingDirection }}
      style={[
        variants[variant],
        flows[writingDirection],
        centred && flows.centred,
        { color: colors[color ?? (variant === 'caption' ? 'muted' : 'text')] },
        style,
        isEnlargedHere && enlarge([variants[variant], style], scale),
      ]}
    >
      {scale > 1 && typeof children === 'string'
        ? keepReferencesWhole(children, props.selectable)
        : children}
    </NativeText>
  );
}

function enlarge(style: TextProps['style'], scale: number) {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
