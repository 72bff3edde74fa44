import type { Action, ActionName, Format, Locale, Localised } from '@city/domain';
import type { Registry } from '../../../integrations/registry/index.ts';
import type { Context } from '../../../platform/feature.ts';
import type { Understanding } from '../matcher/understand.ts';

export type Sources = Context & { registry: Registry };

export interface Asking extends Sources, Omit<Understanding, 'actions'> {
  userId: string;
  locale: Locale;
  format: Format;
  params: Action['params'];
}

/** The lines said above an action's button. Figures come from the features that own them. */
export type Answers = Record<ActionName, (asking: Asking) => string[] | Promise<string[]>>;

export const saying =
  (text: Localised) =>
  ({ locale }: Asking) => [text[locale]];

export const orElse = (lines: string[], none: string) => (lines.length > 0 ? lines : [none]);
