import type { PropsWithChildren, SubmitEvent } from 'react';

interface Props {
  onSubmit: (event: SubmitEvent<HTMLFormElement>) => unknown;
}

/** Submitting it leads to the first field with an error, which may be far above the button. */
export function Form({ onSubmit, children }: PropsWithChildren<Props>) {
  const submit = (event: SubmitEvent<HTMLFormElement>) => {
    const form = event.currentTarget;
    event.preventDefault();
    onSubmit(event);
    requestAnimationFrame(() => {
      const field = form.querySelector<HTMLElement>('[aria-invalid="true"]');
      field?.focus();
      field?.scrollIntoView({ block: 'center' });
    });
  };
  return (
    <form noValidate onSubmit={submit}>
      {children}
    </form>
  );
}
