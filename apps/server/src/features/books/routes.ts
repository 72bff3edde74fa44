import type { Context } from '../../platform/context.ts';
import { download } from '../../platform/http/raw-replies.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { audit } from '../audit/index.ts';
import { exportCreditNotes, exportInvoices } from './export-books.ts';
import type { BookParts } from './parts.ts';
import { readStatement } from './read-statement.ts';

export function routes({ db, clock, costs }: Context & BookParts): Partial<Routes> {
  async function send(staffId: string, file: ReturnType<typeof exportInvoices>) {
    await audit(db, { staffId, now: clock.now(), action: 'booksExported', subject: file.name });
    return download(file);
  }

  return {
    'GET /v1/staff/statements/:month': ({ params }) => readStatement({ db, costs }, params.month),
    'GET /v1/staff/statements/:month/invoices': ({ staffId, params }) =>
      send(staffId, exportInvoices(db, params.month)),
    'GET /v1/staff/statements/:month/credit-notes': ({ staffId, params }) =>
      send(staffId, exportCreditNotes(db, params.month)),
  };
}
