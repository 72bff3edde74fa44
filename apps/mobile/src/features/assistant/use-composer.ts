import { isChatMessage } from '@city/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { asFailure, useAppDispatch, type Failure } from '../../api/index.ts';
import { useLocale } from '../../i18n/index.ts';
import { sendMessage } from './queries.ts';

export function useComposer() {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const [draft, setDraft] = useState('');
  const [outgoing, setOutgoing] = useState<{ id: string; text: string; failure?: Failure }>();
  const waitingText = outgoing?.failure ? undefined : outgoing?.text;

  const send = async (text: string) => {
    if (waitingText !== undefined || !isChatMessage(text)) return;
    // A failed message keeps its id, since it may have arrived all the same.
    const id = outgoing?.text === text ? outgoing.id : randomUUID();
    setOutgoing({ id, text });
    setDraft('');
    try {
      await dispatch(sendMessage({ id, text, locale }));
      setOutgoing(undefined);
    } catch (error) {
      setOutgoing({ id, text, failure: asFailure(error) });
      setDraft((typedSince) => typedSince || text);
    }
  };
  return { draft, setDraft, send, waitingText, failure: outgoing?.failure };
}
