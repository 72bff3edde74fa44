import type { DocumentKey } from '@city/contract';

export const documentLink = ({ kind, id }: DocumentKey) => `/documents/${kind}/${id}`;
