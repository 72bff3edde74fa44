import { Fieldset } from '@mantine/core';
import { useEffect, useState, type PropsWithChildren, type SubmitEvent } from 'react';

interface Props {
  /** Nothing in it can be changed or pressed meanwhile, so the reply is about what it shows. */
  isSaving: boolean;
  onSubmit: (event: SubmitEvent<HTMLFormElement>) => unknown;
}

/** Submitting it leads to the first field with an error, which may be far above the button. */
export function Form({ isSaving, onSubmit, children }: PropsWithChildren<Props>) {
  const [submitted, setSubmitted] = useState<{ form: HTMLElement; from: HTMLElement | null }>();
  useEffect(() => {
    if (!submitted || isSaving) return;
    const invalid = submitted.form.querySelector<HTMLElement>('[aria-invalid="true"]');
    // A field loses the focus while it is disabled.
    (invalid ?? submitted.from)?.focus();
    invalid?.scrollIntoView({ block: 'center' });
  }, [submitted, isSaving]);

  const submit = (event: SubmitEvent<HTMLFormElement>) => {
    const form = event.currentTarget;
    event.preventDefault();
    setSubmitted({ form, from: form.querySelector(':focus') });
    onSubmit(event);
  };
  return (
    <form noValidate onSubmit={submit}>
      <Fieldset variant="unstyled" role="none" m={0} miw={0} disabled={isSaving}>
        {children}
      </Fieldset>
    </form>
  );
}
