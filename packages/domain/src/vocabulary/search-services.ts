import { searchFor } from '../basics/typed-input.ts';
import { SERVICES, type Service } from '../hubs/catalogue.ts';
import { SERVICE_WORDS } from './service-words.ts';
import { CLAUSE_END, phrasesIn, splitWords } from './split-words.ts';
import { formsOf } from './word-forms.ts';

const PASSED_OVER = new Set([
  CLAUSE_END,
  ...splitWords('a an the my for of to in i want need how do can please'),
  ...splitWords('في من عن على أريد أبي أبا أبغى بدي عايز كيف'),
]);
/** With fewer, a word that is still being typed could be nearly any. */
const MIN_BEGUN_LETTERS = 3;

let entries: { service: Service; phrases: string[][] }[] | undefined;

/** Finds the services in whose name, summary or vocabulary every typed word is. */
export function searchServices(typed: string): Service[] {
  const words = splitWords(typed)
    .filter((word) => !PASSED_OVER.has(word) && !/^\d+$/.test(word))
    .map((word) => {
      const forms = formsOf(word);
      const isBegun = word.length >= MIN_BEGUN_LETTERS;
      return {
        isFoundIn: searchFor(word),
        is: (listed: string) => forms.includes(listed) || (isBegun && listed.startsWith(word)),
      };
    });
  if (words.length === 0)
    return SERVICES.filter(({ name, summary }) => searchFor(typed)(name, summary));

  entries ??= SERVICES.map((service) => ({
    service,
    phrases: service.concepts.flatMap((concept) => phrasesIn(SERVICE_WORDS[concept])),
  }));
  return entries.flatMap(({ service, phrases }) => {
    // A phrase counts only when all of it was typed, or "card" would find whatever has a card.
    const said = phrases
      .filter((phrase) => phrase.every((listed) => words.some(({ is }) => is(listed))))
      .flat();
    return words.every(
      ({ is, isFoundIn }) => said.some(is) || isFoundIn(service.name, service.summary),
    )
      ? service
      : [];
  });
}
