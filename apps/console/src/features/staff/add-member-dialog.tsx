import { useLocale, useTexts } from '@city/client';
import { STAFF_ROLE_NAMES, STAFF_ROLES, type StaffRole } from '@city/domain';
import { Checkbox, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { FailureNotice } from '../../api/index.ts';
import { FormDialog } from '../../ui/index.ts';
import { useAddMemberMutation } from './queries.ts';
import { texts } from './texts.ts';

export function AddMemberDialog({ onClose }: { onClose: () => void }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const [add, { error, isLoading }] = useAddMemberMutation();
  const form = useForm({ initialValues: { email: '', roles: ['officer'] as StaffRole[] } });
  const submit = async () => {
    if ((await add({ body: form.values })).data) onClose();
  };

  return (
    <FormDialog
      title={t.add}
      submitLabel={t.addNow}
      isBusy={isLoading}
      isDisabled={form.values.roles.length === 0}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        type="email"
        dir="ltr"
        label={t.email}
        {...form.getInputProps('email')}
      />
      <Checkbox.Group label={t.roles} {...form.getInputProps('roles')}>
        {STAFF_ROLES.map((role) => (
          <Checkbox
            key={role}
            mt="sm"
            value={role}
            label={STAFF_ROLE_NAMES[role][locale]}
            description={t.duties[role]}
          />
        ))}
      </Checkbox.Group>
      <FailureNotice error={error} />
    </FormDialog>
  );
}
