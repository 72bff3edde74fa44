import type { DocumentSummary } from '@city/contract';

const PREFIX = 'document.';

export const placeOf = ({ kind, id, revision, fileName }: DocumentSummary) => ({
  folder: `${PREFIX}${kind}.${id}.${revision}`,
  name: fileName,
});

/** Replaced by a new revision, or no longer the user's. A receipt or credit note stays when it leaves the recent ones. */
export function isOutdated(folder: string, documents: DocumentSummary[]): boolean {
  if (!folder.startsWith(PREFIX)) return false;
  const [, kind, id] = folder.split('.');
  const listed = documents.find((document) => document.kind === kind && document.id === id);
  return listed ? placeOf(listed).folder !== folder : kind !== 'receipt' && kind !== 'creditNote';
}
