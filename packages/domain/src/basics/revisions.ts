const withKeysInOrder = (_key: string, value: unknown) =>
  value instanceof Object && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/**
 * A fingerprint of a record's content: FNV-1a of its JSON. The console takes it of what it showed,
 * and the server of what is stored, so no table needs a counter.
 */
export function revisionOf(record: unknown): string {
  const text = JSON.stringify(record ?? null, withKeysInOrder);
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(16);
}
