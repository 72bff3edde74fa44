import { withLease } from '../../platform/database/leases.ts';
import type { FilesContext } from './context.ts';

/** Held by whoever writes or removes a file's bytes. */
export const withFileLease = <T>(context: FilesContext, id: string, work: () => Promise<T>) =>
  withLease(context, `file ${id}`, work);
