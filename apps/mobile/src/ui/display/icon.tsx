import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsRightToLeft } from '../../i18n/index.ts';
import { useColors, useTextScale, type ColorName, type Tone } from '../theme.ts';

export type Glyph = LucideIcon;

/** Icons grow with the text, but only this far, to leave the words their room. */
const MAX_SCALE = 1.3;

interface Props {
  of: Glyph;
  color?: ColorName;
  size?: number;
  /** For arrows, which turn round in Arabic. */
  directional?: boolean;
}

export const Icon = memo(function Icon({
  of: Drawing,
  color = 'text',
  size = 22,
  directional,
}: Props) {
  const colors = useColors();
  const scale = useTextScale(MAX_SCALE);
  const isMirrored = useIsRightToLeft() && directional;
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Drawing color={colors[color]} size={size * scale} />
    </View>
  );
});

export function IconTile({
  of,
  tone = 'primary',
  size = 44,
}: {
  of: Glyph;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon of={of} color={tone} size={size / 2} />
    </View>
  );
}
