import { setImmediate as endOfTurn } from 'node:timers/promises';

/** Enough to spread a query's fixed cost, and few enough to keep several connections at work. */
const BATCH_SIZE = 8;

/**
 * Requests that arrive together are answered by one query, and equal questions share an answer.
 * The query starts only after the last of them has asked, so unlike a cache it is never out of date.
 */
export function askTogether<Question, Answer>(
  answerInOrder: (questions: Question[]) => Promise<Answer[]>,
) {
  let gathering: { questions: Map<string, Question>; answers: Promise<Answer[]> } | undefined;

  function startBatch() {
    const questions = new Map<string, Question>();
    const answers = endOfTurn().then(() => {
      gathering = undefined;
      return answerInOrder([...questions.values()]);
    });
    return { questions, answers };
  }

  return async (question: Question): Promise<Answer> => {
    const { questions, answers } = (gathering ??= startBatch());
    const key = JSON.stringify(question);
    if (questions.set(key, question).size === BATCH_SIZE) gathering = undefined;
    return (await answers)[[...questions.keys()].indexOf(key)] as Answer;
  };
}

/** The same, where only equal questions can share a query. */
export const askOnce = <Question, Answer>(answer: (question: Question) => Promise<Answer>) =>
  askTogether((questions: Question[]) => Promise.all(questions.map(answer)));
