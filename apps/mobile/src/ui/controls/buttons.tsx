import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from '../display/icon.tsx';
import { Text } from '../display/text.tsx';
import { metrics, useColors, type ColorName } from '../theme.ts';
import { Touchable } from './touchable.tsx';

const KINDS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'primaryTint', ink: 'primary' },
  danger: { fill: 'badTint', ink: 'bad' },
  quietDanger: { fill: undefined, ink: 'bad' },
  onHero: { fill: 'onHero', ink: 'hero' },
  disabled: { fill: 'line', ink: 'muted' },
} satisfies Record<string, { fill: ColorName | undefined; ink: ColorName }>;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  kind?: Exclude<keyof typeof KINDS, 'disabled'>;
  icon?: Glyph;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes no taps, for so short a time that its look should not change. */
  isInert?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isInert = false,
}: ButtonProps) {
  const colors = useColors();
  const { fill, ink } = KINDS[isDisabled ? 'disabled' : kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy || isDisabled || isInert}
      aria-busy={isBusy}
      style={{
        minHeight: metrics.buttonHeight,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 18,
        paddingVertical: 8,
        borderRadius: metrics.controlRadius,
        backgroundColor: fill && colors[fill],
      }}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon of={icon} color={ink} size={20} />
      )}
      <Text variant="strong" color={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: Glyph;
  directional?: boolean;
  /** Casts a shadow, for use over a map. */
  floating?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  directional,
  floating,
  isBusy,
}: IconButtonProps) {
  const { surface, text } = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        { alignItems: 'center', borderRadius: metrics.touchTarget, backgroundColor: surface },
        floating && { boxShadow: metrics.shadow },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Icon of={icon} directional={directional} />
      )}
    </Touchable>
  );
}

/** `spokenLabel` tells apart links that read the same, such as two "Change". */
export function LinkButton({ label, spokenLabel, onPress }: Action & { spokenLabel?: string }) {
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress}>
      <Text variant="strong" color="primary" centred>
        {label}
      </Text>
    </Touchable>
  );
}
