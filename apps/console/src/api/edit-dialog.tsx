import { useTexts } from '@city/client';
import { Text } from '@mantine/core';
import type { ComponentProps } from 'react';
import { announce, commonTexts, FormDialog } from '../ui/index.ts';
import { EditReview } from './edit-review.tsx';
import { useEdit, useReading, type Edit, type EditInput, type EditRoute } from './use-edit.ts';

type DialogProps = Omit<ComponentProps<typeof FormDialog>, 'isBusy' | 'isReviewing' | 'onSubmit'>;

/** A form that says whom it affects before it saves. `validate` marks the fields that stop it. */
export function EditDialog({
  edit,
  validate,
  children,
  ...dialog
}: DialogProps & { edit: Edit; validate?: () => unknown }) {
  const t = useTexts(commonTexts);
  const submit = async () => {
    validate?.();
    if (!(await edit.save())) return;
    announce(t.saved);
    dialog.onClose();
  };
  return (
    <FormDialog
      {...dialog}
      isBusy={edit.isSaving}
      isReviewing={edit.isBusy}
      isDisabled={edit.hasConflict || dialog.isDisabled}
      onSubmit={submit}
    >
      {children}
      <EditReview edit={edit} />
    </FormDialog>
  );
}

export interface ReadyEdit<R extends EditRoute> {
  title: string;
  consequence: string;
  route: R;
  input: EditInput<R>;
  record: unknown;
}

/** The same for an edit with nothing to fill in. */
export function ConfirmEditDialog<R extends EditRoute>({
  consequence,
  route,
  input,
  record,
  ...dialog
}: DialogProps & ReadyEdit<R>) {
  return (
    <EditDialog isDangerous {...dialog} edit={useEdit(route, input, useReading(record))}>
      <Text>{consequence}</Text>
    </EditDialog>
  );
}
