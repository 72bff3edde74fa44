import { VOCABULARY } from '../vocabulary/index.ts';
import { FINDINGS, type Rule } from '../rules/rule.ts';

function compile(pattern: string) {
  const parts = pattern.split(' ');
  const stray = pattern
    .match(/[a-z]+/gi)
    ?.find((name) => !(name in VOCABULARY) && !(name in FINDINGS));
  if (stray) throw new Error(`The assistant's rule "${pattern}" names no concept in "${stray}"`);

  const maxUnknown = Number(parts.find((part) => part.startsWith('~'))?.slice(1) ?? Infinity);
  const forbidden = parts.filter((part) => part.startsWith('!')).map((part) => part.slice(1));
  const needed = parts.filter((part) => /^\w/.test(part)).map((part) => part.split('|'));
  return (facts: Set<string>, unknown: number) =>
    unknown <= maxUnknown &&
    needed.every((any) => any.some((fact) => facts.has(fact))) &&
    !forbidden.some((fact) => facts.has(fact));
}

/** Gives a way to find the actions of the first rule that fits. */
export function compileRules(rules: Rule[]) {
  const compiled = rules.map(([actions, ...patterns]) => ({
    names: [actions].flat(),
    patterns: patterns.map(compile),
  }));
  return (facts: Set<string>, unknown: number) =>
    compiled.find(({ patterns }) => patterns.some((fits) => fits(facts, unknown)))?.names;
}
