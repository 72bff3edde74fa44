import { useTexts } from '@city/client';
import type { Case, HelpRequest } from '@city/contract';
import { LANGUAGE_NAMES } from '@city/domain';
import { Button, Group, Textarea } from '@mantine/core';
// `crypto.randomUUID` is missing on plain HTTP.
import { v4 as uuid } from 'uuid';
import type { useDecision } from '../cases/index.ts';
import { useDraft } from '../staff/index.ts';
import { useReplyMutation } from './queries.ts';
import { texts } from './texts.ts';

const BLANK = { messageId: '', text: '' };

interface Props {
  case: Case;
  messages: HelpRequest['messages'];
  decision: ReturnType<typeof useDecision>;
}

/** It stays in a closed request for as long as it holds something unsent. */
export function ReplyBox({ case: shown, messages, decision }: Props) {
  const t = useTexts(texts);
  const { id, version, reference, resident, closedAt } = shown;
  // The key keeps a reply under way for an agent who leaves the request and comes back.
  const [reply, { isLoading: isSending }] = useReplyMutation({ fixedCacheKey: `reply ${id}` });
  const [draft, setDraft, discard] = useDraft(`reply ${id}`, BLANK);
  // The conversation shows that a reply has arrived, even if the answer to it was lost.
  const { text } = messages.some((message) => message.id === draft.messageId) ? BLANK : draft;
  if (closedAt && !text) return null;

  const send = (isFinal: boolean) => () => ({
    unwrap: () =>
      reply({ params: { id }, body: { ...draft, version, isFinal } })
        .unwrap()
        .then(discard),
  });
  const button = { disabled: !text.trim() || isSending || decision.dialogProps.isBusy };
  return (
    <>
      <Textarea
        rows={3}
        label={closedAt ? t.unsent : t.reply}
        description={closedAt ? t.closedFirst : t.theirLanguage(LANGUAGE_NAMES[resident.locale])}
        attributes={{ input: { dir: 'auto' } }}
        // A disabled box would leave what is typed to the queue's shortcuts.
        readOnly={isSending || Boolean(closedAt)}
        value={text}
        onChange={({ target }) => setDraft({ messageId: uuid(), text: target.value })}
      />
      {!closedAt && (
        <Group justify="end">
          <Button {...button} variant="light" onClick={() => void decision.change(send(false))}>
            {t.sendAndKeep}
          </Button>
          <Button
            {...button}
            onClick={() => void decision.close(send(true), t.answered(reference))}
          >
            {t.send}
          </Button>
        </Group>
      )}
    </>
  );
}
