import type { EditOptions, EditReview } from '@city/contract';
import { englishPlural, localise, revisionOf, type Localised } from '@city/domain';
import { Refusal } from './refusal.ts';

/** Who asks for an edit, and how. */
export interface Editor {
  staffId: string;
  query: EditOptions;
}

interface Edit {
  /** What is stored, in the form in which the console reads it. */
  stored: unknown;
  /** The same in words, for someone who read an older form of it. */
  current?: Localised;
  effects: Localised[];
  save: () => Promise<unknown>;
}

/** Ends every edit and import of the console. Call it under the lock that `stored` was read under. */
export async function applyEdit(
  { query }: Editor,
  { stored, current, effects, save }: Edit,
): Promise<EditReview> {
  const revision = revisionOf(stored);
  if ((query.revision ?? revision) !== revision)
    throw new Refusal('recordChanged', { current: current ?? null });
  if (!query.isDryRun) await save();
  return { revision, effects: effects.map(({ en, ar }) => ({ en, ar })) };
}

type CountText = Localised<(count: number) => string>;

/** In English a sentence with `#` for the count, and in Arabic a label that the count follows. */
export const effect = (one: string, other: string, arabicLabel: string): CountText => ({
  en: englishPlural({ one, other }),
  ar: (count) => `${arabicLabel}: ${count}.`,
});

/** An effect on so many, where none is worth saying too. */
export const counted = (text: CountText, count: number) =>
  localise((locale) => text[locale](count));

export const ifAny = (text: CountText, count: number) => (count > 0 ? [counted(text, count)] : []);
