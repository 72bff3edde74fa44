import { router } from 'expo-router';
import { FailureNotice } from '../../api/index.ts';
import { Button, useIfStillHere } from '../../ui/index.ts';
import { draftLink } from './links.ts';
import { useCopyPermitMutation } from './queries.ts';

/** Opens the form, filled in from a permit, to renew it or to apply again. */
export function CopyButton({ id, label }: { id: string; label: string }) {
  const ifStillHere = useIfStillHere();
  const [copy, { error, isLoading }] = useCopyPermitMutation();
  const open = async () => {
    const { data: draft } = await copy({ params: { id } });
    if (draft) ifStillHere(() => router.navigate(draftLink(draft.id)));
  };
  return (
    <>
      <FailureNotice error={error} />
      <Button label={label} isBusy={isLoading} onPress={open} />
    </>
  );
}
