import { useTexts } from '@city/client';
import { TextInput, type TextInputProps } from '@mantine/core';
import { texts } from './texts.ts';

/** For a form with a `name` in each language. */
export function NameFields({ form }: { form: { getInputProps(path: string): TextInputProps } }) {
  const t = useTexts(texts);
  return (
    <>
      <TextInput
        data-autofocus
        dir="ltr"
        maxLength={100}
        label={t.nameEn}
        {...form.getInputProps('name.en')}
      />
      <TextInput dir="rtl" maxLength={100} label={t.nameAr} {...form.getInputProps('name.ar')} />
    </>
  );
}
