import { createContext, use } from 'react';
import { Icon, type Glyph } from '../display/icon.tsx';
import { Text } from '../display/text.tsx';
import { metrics, useColors, useIsTextLarge } from '../theme.ts';
import type { Action } from './buttons.tsx';
import { Touchable } from './touchable.tsx';

const SIZE = 56;
const LIFT = 16;

/** The tabs provide the one action that floats on each of them. */
export const FloatingActionContext = createContext<(Action & { icon: Glyph }) | undefined>(
  undefined,
);

/** Large text leaves no corner free, so the action then docks above the tabs. */
function useFloating() {
  const action = use(FloatingActionContext);
  return useIsTextLarge() ? undefined : action;
}

/** What scrolls must end with this much room, so that the button covers nothing. */
export const useEndRoom = () => (useFloating() ? SIZE + 2 * LIFT : metrics.margin);

export function DockedAction() {
  const action = use(FloatingActionContext);
  const { primaryTint } = useColors();
  if (useFloating() || !action) return null;
  return (
    <Touchable
      onPress={action.onPress}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 8, backgroundColor: primaryTint }}
    >
      <Icon of={action.icon} color="primary" size={20} />
      <Text variant="label" color="primary" maxFontSizeMultiplier={metrics.pinnedTextScale}>
        {action.label}
      </Text>
    </Touchable>
  );
}

export function FloatingAction({ above = 0 }: { above?: number }) {
  const action = useFloating();
  const { primary, background } = useColors();
  if (!action) return null;
  return (
    <Touchable
      aria-label={action.label}
      onPress={action.onPress}
      style={{
        position: 'absolute',
        bottom: above + LIFT,
        insetInlineEnd: metrics.margin,
        width: SIZE,
        height: SIZE,
        borderRadius: SIZE / 2,
        alignItems: 'center',
        backgroundColor: primary,
        // Or it would vanish over a card of its own colour.
        borderWidth: 1,
        borderColor: background,
        boxShadow: metrics.shadow,
      }}
    >
      <Icon of={action.icon} color="onPrimary" size={26} />
    </Touchable>
  );
}
