import { Type, type Static } from 'typebox';
import { FareCardItem, FareCardOrder, TollItem, TollOrder } from './features/accounts.ts';
import { RenewalItem, RenewalOrder } from './features/licence.ts';
import { ExtensionItem, ExtensionOrder, ParkingItem, ParkingOrder } from './features/parking.ts';
import { PermitItem, PermitOrder } from './features/permits.ts';
import { TestItem, TestOrder } from './features/vehicle-tests.ts';

/** What the buyer asks for. */
export const Order = Type.Union([
  ParkingOrder,
  ExtensionOrder,
  PermitOrder,
  FareCardOrder,
  TollOrder,
  RenewalOrder,
  TestOrder,
]);
export type Order = Static<typeof Order>;

/** What an order buys, in words fit for a receipt. It is kept as it was when priced. */
export const Item = Type.Union([
  ParkingItem,
  ExtensionItem,
  PermitItem,
  FareCardItem,
  TollItem,
  RenewalItem,
  TestItem,
]);
export type Item = Static<typeof Item>;

export type ProductName = Order['product'];
export type OrderOf<Name extends ProductName> = Extract<Order, { product: Name }>;
export type ItemOf<Name extends ProductName> = Extract<Item, { product: Name }>;
