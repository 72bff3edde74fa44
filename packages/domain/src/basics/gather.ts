/** One feature's share of what the hubs need: any of the parts, and of a record any of its keys. */
export type Share<Parts> = {
  [Name in keyof Parts]?: Parts[Name] extends readonly unknown[]
    ? Parts[Name]
    : Partial<Parts[Name]>;
};

type Intersection<Union> = (Union extends unknown ? (each: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;

type NamesIn<Union> = Union extends unknown ? keyof Union : never;
type Joined<Shares> = [Shares] extends [readonly (infer Element)[]]
  ? Element[]
  : Intersection<Shares>;
type Gathered<Each> = {
  [Name in NamesIn<Each>]: Joined<Extract<Each, Record<Name, unknown>>[Name]>;
};

/**
 * Joins declarations part by part: lists end to end, and records key by key. The result's type
 * has every key, so assigning it shows at once what no feature has declared.
 */
export function gather<const Declarations extends readonly object[]>(declarations: Declarations) {
  const parts: Record<string, object> = {};
  for (const [name, share] of declarations.flatMap((each) => Object.entries<object>({ ...each }))) {
    const earlier = parts[name] ?? [];
    parts[name] = Array.isArray(share) ? [earlier, share].flat() : withKeysOf(earlier, share);
  }
  return parts as Gathered<Declarations[number]>;
}

function withKeysOf(earlier: object, share: object): object {
  const repeated = Object.keys(share).find((key) => Object.hasOwn(earlier, key));
  if (repeated) throw new Error(`${repeated} is declared twice`);
  return { ...earlier, ...share };
}

export const keysOf = <Record extends object>(record: Record) =>
  Object.keys(record) as (keyof Record & string)[];

export const recordOf = <Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
) => Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
