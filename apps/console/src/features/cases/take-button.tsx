import { useTexts } from '@city/client';
import type { Case } from '@city/contract';
import { Button } from '@mantine/core';
import { useKeys } from '../../ui/index.ts';
import { useMeQuery } from '../staff/index.ts';
import { texts } from './texts.ts';

export function TakeButton({ case: { assignee }, onTake }: { case: Case; onTake: () => unknown }) {
  const t = useTexts(texts);
  const isMine = useMeQuery().data?.id === assignee?.id;
  useKeys({ T: isMine ? undefined : onTake });
  if (isMine) return null;
  return (
    <Button variant="light" onClick={() => void onTake()}>
      {assignee ? t.takeOver : t.take}
    </Button>
  );
}
