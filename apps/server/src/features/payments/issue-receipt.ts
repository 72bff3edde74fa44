import type { Localised } from '@city/domain';
import { sql } from 'kysely';
import type { Settings } from '../../platform/settings.ts';
import { valueOfFee } from '../fees/index.ts';
import type { Transaction } from './transaction.ts';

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

/** The columns that make a Transaction a receipt. They are written once, so later settings leave it alone. */
export const newReceipt = ({ kind }: Transaction, settings: Settings) => ({
  receipt_ref: sql<string>`'R-' || nextval('receipt_numbers')`,
  vat_percent: valueOfFee(`${kind}VatPercent`),
  supplier: supplierOf(settings),
});
