import type { FeeKey, Localised, TransactionKind } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Settings } from '../../../platform/settings.ts';
import { valueOfFee } from '../../fees/index.ts';

export interface Supplier {
  name: Localised;
  address: Localised;
  taxNumber: string;
}

const supplierOf = (settings: Settings): Supplier => ({
  name: { en: settings.SUPPLIER_NAME_EN, ar: settings.SUPPLIER_NAME_AR },
  address: { en: settings.SUPPLIER_ADDRESS_EN, ar: settings.SUPPLIER_ADDRESS_AR },
  taxNumber: settings.SUPPLIER_TRN,
});

export type NewReceipt = { supplier: Supplier; vatKey: FeeKey };

/** The change that makes a Transaction a receipt. It is made once, so later settings leave it alone. */
export const newReceipt = (
  { kind }: { kind: TransactionKind },
  settings: Settings,
): NewReceipt => ({
  supplier: supplierOf(settings),
  vatKey: `${kind}VatPercent`,
});

export const receiptColumns = (vatKey: Expression<FeeKey>) => ({
  receipt_ref: sql<string>`'R-' || nextval('receipt_numbers')`,
  vat_percent: valueOfFee(vatKey),
});
