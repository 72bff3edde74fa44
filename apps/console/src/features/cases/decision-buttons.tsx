import { Button } from '@mantine/core';
import { useKeys } from '../../ui/index.ts';

interface Props<Outcome> {
  accept: Outcome;
  reject: Outcome;
  labelOf: (outcome: Outcome) => string;
  onChoose: (outcome: Outcome) => void;
}

/** The two ways to decide a case, each with its key. */
export function DecisionButtons<Outcome extends string>({
  accept,
  reject,
  labelOf,
  onChoose,
}: Props<Outcome>) {
  const [onAccept, onReject] = [() => onChoose(accept), () => onChoose(reject)];
  useKeys({ A: onAccept, R: onReject });
  return (
    <>
      <Button variant="light" color="bad" onClick={onReject}>
        {labelOf(reject)}
      </Button>
      <Button onClick={onAccept}>{labelOf(accept)}</Button>
    </>
  );
}
