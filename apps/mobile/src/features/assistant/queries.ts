import type { InputOf } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import { AccessibilityInfo } from 'react-native';
import { api, opensFromCopy, route, type Thunk } from '../../api/index.ts';

const PATIENCE_MS = 15 * SECOND_MS;

const assistantApi = api.injectEndpoints({
  endpoints: (build) => ({
    thread: build.query({ ...route('GET /v1/assistant/messages'), ...opensFromCopy() }),
  }),
});

export const { useThreadQuery } = assistantApi;

export const sendMessage =
  (body: InputOf<'POST /v1/assistant/messages'>['body']): Thunk<void, never> =>
  async (dispatch, _getState, { client }) => {
    const turn = await client.call(
      'POST /v1/assistant/messages',
      { body },
      { timeout: PATIENCE_MS },
    );
    dispatch(
      assistantApi.util.updateQueryData('thread', undefined, (thread) =>
        thread.some(({ id }) => id === body.id) ? thread : [...thread, ...turn],
      ),
    );
    // Only a browser speaks what is added to a log.
    for (const { role, text } of turn)
      if (role === 'bot') AccessibilityInfo.announceForAccessibility(text);
  };
