import { useLocale, useTexts } from '@city/client';
import { LANGUAGE_NAMES, localise, type Locale, type Localised } from '@city/domain';
import { Radio } from '@mantine/core';
import { useState, type KeyboardEvent, type PropsWithChildren } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { FormDialog, NoteField } from '../../ui/index.ts';
import { useDraft } from '../staff/index.ts';
import { texts } from './texts.ts';

interface Props {
  caseId: string;
  title: string;
  submitLabel: string;
  /** Up to eight, so that each has a digit. */
  readyNotes: Localised[];
  residentLocale: Locale;
  isBusy: boolean;
  isDangerous?: boolean;
  error: unknown;
  onSubmit: (note: Localised) => unknown;
  onClose: () => void;
}

/** Asks for the officer's words to the resident: a ready note in both languages, or a typed one. */
export function NoteDialog({
  caseId,
  readyNotes,
  residentLocale,
  error,
  onSubmit,
  children,
  ...dialog
}: PropsWithChildren<Props>) {
  const t = useTexts(texts);
  const locale = useLocale();
  const [choice, setChoice] = useState(-1);
  const [typed, setTyped] = useDraft(caseId, '');
  const isTyping = choice === readyNotes.length;
  const note = isTyping ? localise(() => typed) : readyNotes[choice];

  const chooseByDigit = (event: KeyboardEvent<HTMLElement>) => {
    const digit = Number(/^(?:Digit|Numpad)(\d)$/.exec(event.code)?.[1]);
    const radio = event.currentTarget.querySelectorAll('input')[digit - 1];
    if (!radio || (isTyping && typed)) return;
    event.preventDefault();
    radio.focus();
    setChoice(digit - 1);
  };

  return (
    <FormDialog
      {...dialog}
      size="lg"
      isDisabled={!note?.en.trim()}
      onSubmit={() => note && onSubmit(note)}
    >
      <Radio.Group
        label={t.note}
        description={t.noteHint}
        value={String(choice)}
        onChange={(value) => setChoice(Number(value))}
        onKeyDown={chooseByDigit}
      >
        {[...readyNotes.map((ready) => ready[locale]), t.ownNote].map((label, index) => (
          <Radio
            key={label}
            mt="sm"
            autoFocus={index === 0}
            value={String(index)}
            label={`${index + 1}. ${label}`}
            // An earlier draft is offered and not chosen, or a digit meant for a ready note would join it.
            description={index === readyNotes.length && !isTyping && typed}
          />
        ))}
      </Radio.Group>
      {isTyping && (
        <NoteField
          label={t.ownNote}
          description={t.untranslated(LANGUAGE_NAMES[residentLocale])}
          value={typed}
          onChange={setTyped}
        />
      )}
      {children}
      <FailureNotice error={error} />
    </FormDialog>
  );
}
