import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useKeys } from './use-keys.ts';

const TYPING_PAUSE_MS = 250;

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

/** Reports when typing pauses. `/` enters it, and Enter or Escape hands the keys back to the page. */
export function SearchBox({ label, value, onChange }: Props) {
  const input = useRef<HTMLInputElement>(null);
  const report = useDebouncedCallback(onChange, TYPING_PAUSE_MS);
  useKeys({ Slash: () => input.current?.select() });

  // Follows the address when that changes by other means, such as the back button.
  useEffect(() => {
    if (input.current && document.activeElement !== input.current) input.current.value = value;
  }, [value]);

  return (
    <TextInput
      ref={input}
      type="search"
      maxLength={100}
      aria-label={label}
      placeholder={label}
      leftSection={<Search size="1.125rem" />}
      onChange={({ target }) => report(target.value)}
      onKeyDown={({ key, currentTarget }) => {
        if (key === 'Enter' || key === 'Escape') currentTarget.blur();
      }}
    />
  );
}
