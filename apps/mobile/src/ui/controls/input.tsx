import type { ComponentProps } from 'react';
import { Platform, TextInput } from 'react-native';
import { useIsRightToLeft } from '../../i18n/index.ts';
import { fonts, metrics, useColors, useTextScale } from '../theme.ts';

export type InputProps = ComponentProps<typeof TextInput>;

export function Input({ style, ...props }: InputProps) {
  const colors = useColors();
  const isRightToLeft = useIsRightToLeft();
  const scale = useTextScale(props.maxFontSizeMultiplier ?? undefined);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      // iOS lifts a field of several lines above the keyboard only if it grows instead of scrolling.
      scrollEnabled={props.multiline ? false : undefined}
      {...props}
      style={[
        {
          minHeight: metrics.touchTarget,
          minWidth: 0,
          paddingHorizontal: 14,
          borderRadius: metrics.controlRadius,
          backgroundColor: colors.surface,
          color: colors.text,
          fontFamily: fonts.regular,
          // A phone enlarges it by itself.
          fontSize: Platform.OS === 'web' ? 16 * scale : 16,
          textAlign: isRightToLeft ? 'right' : 'left',
        },
        style,
      ]}
    />
  );
}
