import type { DocumentKey } from '@city/contract';
import { linkTo } from '@city/domain';

export const documentLink = ({ kind, id }: DocumentKey) =>
  linkTo('/documents/:kind/:id', { kind, id });
