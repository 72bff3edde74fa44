import { useLocale, useTexts } from '@city/client';
import {
  LANGUAGE_NAMES,
  localise,
  MAX_NOTE_LENGTH,
  type Locale,
  type Localised,
} from '@city/domain';
import { Radio, TextInput } from '@mantine/core';
import { useState, type KeyboardEvent, type PropsWithChildren } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { FormDialog } from '../../ui/index.ts';
import { texts } from './texts.ts';

interface Props {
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
  const [typed, setTyped] = useState('');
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
        label={t.reason}
        description={t.reasonHint}
        value={String(choice)}
        onChange={(value) => setChoice(Number(value))}
        onKeyDown={chooseByDigit}
      >
        {[...readyNotes.map((ready) => ready[locale]), t.otherReason].map((label, index) => (
          <Radio
            key={label}
            mt="sm"
            autoFocus={index === 0}
            value={String(index)}
            label={`${index + 1}. ${label}`}
          />
        ))}
      </Radio.Group>
      {isTyping && (
        <TextInput
          autoFocus
          // The dialog places the focus a moment after opening, when a quick typist is already here.
          data-autofocus
          dir="auto"
          label={t.otherReason}
          description={t.typedReason(LANGUAGE_NAMES[residentLocale])}
          maxLength={MAX_NOTE_LENGTH}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
      )}
      {children}
      <FailureNotice error={error} />
    </FormDialog>
  );
}
