import type { InputOf } from '@city/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { asFailure } from '../../../api/index.ts';
import { useSaveDraftMutation } from '../queries.ts';

type Answers = InputOf<'PUT /v1/permits/:id'>['body'];

/** Saves each change. One save waits for the last, so none is overtaken or lost on leaving the screen. */
export function useAutosave(id: string, answers: Answers | undefined) {
  const [send, { originalArgs, isSuccess, error }] = useSaveDraftMutation();
  const latest = useRef<Promise<unknown>>(Promise.resolve());
  const save = () => {
    if (answers)
      latest.current = latest.current.then(() => send({ params: { id }, body: answers }));
  };

  const text = JSON.stringify(answers);
  const onChange = useEffectEvent(save);
  useEffect(() => {
    if (text) onChange();
  }, [text]);

  const isSent = text === JSON.stringify(originalArgs?.body);
  return {
    isSaved: isSent && isSuccess,
    failure: isSent && error ? asFailure(error) : undefined,
    retry: save,
  };
}
