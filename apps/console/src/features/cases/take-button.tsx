import { useTexts } from '@city/client';
import type { Case } from '@city/contract';
import { Button } from '@mantine/core';
import { useKeys } from '../../ui/index.ts';
import { useMe } from '../staff/index.ts';
import { texts } from './texts.ts';

interface Props {
  case: Case;
  /** What taking it from the queue is called, if not a review. */
  label?: string;
  onTake: () => unknown;
}

export function TakeButton({ case: { assignee }, label, onTake }: Props) {
  const t = useTexts(texts);
  const isMine = useMe()?.id === assignee?.id;
  useKeys({ T: isMine ? undefined : onTake });
  if (isMine) return null;
  return (
    <Button variant="light" onClick={() => void onTake()}>
      {assignee ? t.takeOver : (label ?? t.take)}
    </Button>
  );
}
