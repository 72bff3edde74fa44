import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Requests that arrive together and ask the same thing share one read. It starts only after the
 * last of them has asked, so unlike a cache it is never out of date.
 */
export function shareReads<Question, Answer>(read: (question: Question) => Promise<Answer>) {
  const gathering = new Map<string, Promise<Answer>>();

  return (question: Question): Promise<Answer> => {
    const key = JSON.stringify(question);
    const answer =
      gathering.get(key) ??
      endOfTurn().then(() => {
        gathering.delete(key);
        return read(question);
      });
    gathering.set(key, answer);
    return answer;
  };
}
