import { useState } from 'react';
import { ConfirmRequestSheet } from '../../../api/index.ts';
import { useTexts } from '../../../i18n/index.ts';
import { Button, goBack, useIfStillHere } from '../../../ui/index.ts';
import { applyTexts } from './apply-texts.ts';
import { useDiscardDraftMutation } from '../queries.ts';

export function DiscardButton({ id }: { id: string }) {
  const t = useTexts(applyTexts);
  const [isAsking, setIsAsking] = useState(false);
  const ifStillHere = useIfStillHere();
  const [discard, request] = useDiscardDraftMutation();
  const confirm = async () => {
    if (!(await discard({ params: { id } })).error) ifStillHere(goBack);
  };
  return (
    <>
      <Button kind="quietDanger" label={t.discard} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmRequestSheet
          title={t.discardQuestion}
          consequence={t.discardConsequence}
          confirm={{ label: t.discardNow, onPress: confirm }}
          keepLabel={t.keepDraft}
          request={request}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
