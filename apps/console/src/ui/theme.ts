import { palettes } from '@city/client';
import { createTheme, type CSSVariablesResolver } from '@mantine/core';

const fontFamily = '"IBM Plex Sans Arabic", sans-serif';

const hovered = (color: string) => `color-mix(in srgb, ${color} 94%, var(--text))`;

export const theme = createTheme({
  fontFamily,
  headings: {
    fontFamily,
    fontWeight: '600',
    sizes: { h1: { fontSize: '1.5rem' }, h2: { fontSize: '1rem' } },
  },
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem', md: '0.9375rem' },
  radius: { md: '0.625rem', lg: '0.875rem' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  /** A component's `color` is one of the palette's tones. */
  variantColorResolver: ({ color, variant }) => {
    const tone = color && color in palettes.light ? color : 'primary';
    const background = variant === 'filled' ? `var(--${tone})` : `var(--${tone}Tint)`;
    return {
      background: variant === 'subtle' ? 'transparent' : background,
      hover: hovered(background),
      color: variant === 'filled' ? 'var(--onPrimary)' : `var(--${tone})`,
      border: 'none',
    };
  },
});

/** Each colour becomes a variable of its own name, and Mantine's are pointed at those. */
function variablesOf({ map: _map, ...colors }: typeof palettes.light) {
  return {
    ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color])),
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.muted,
    '--mantine-color-placeholder': colors.muted,
    '--mantine-color-error': colors.bad,
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-default-border': colors.line,
    '--mantine-color-blue-filled': colors.primary,
    '--mantine-color-blue-filled-hover': hovered(colors.primary),
    '--mantine-color-disabled': colors.line,
    '--mantine-color-disabled-color': colors.muted,
    '--mantine-color-gray-3': colors.line,
    '--mantine-color-dark-4': colors.line,
    '--mantine-color-dark-6': colors.surface,
    '--mantine-color-dark-7': colors.primaryTint,
  };
}

export const cssVariablesResolver: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(palettes.light),
  dark: variablesOf(palettes.dark),
});
