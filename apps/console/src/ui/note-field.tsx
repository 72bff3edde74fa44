import { MAX_NOTE_LENGTH } from '@city/domain';
import { TextInput } from '@mantine/core';

interface Props {
  label: string;
  description?: string;
  value: string;
  onChange: (text: string) => void;
}

/** A dialog's line of free text, in either language. */
export function NoteField({ onChange, ...field }: Props) {
  return (
    <TextInput
      {...field}
      autoFocus
      // The dialog places the focus a moment after opening, when a quick typist is already here.
      data-autofocus
      // Mantine would give a plain `dir` to the wrapper, which has no text to go by.
      attributes={{ input: { dir: 'auto' } }}
      maxLength={MAX_NOTE_LENGTH}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
