import { Type, type Static, type TSchema } from 'typebox';
import { services } from './services.ts';

/** TypeBox infers a union only from a tuple. */
const AnyOf = <Schema extends TSchema>(schemas: Schema[]) =>
  Type.Unsafe<Schema extends unknown ? Static<Schema> : never>(Type.Union(schemas));

/** What the buyer asks for. */
export const Order = AnyOf(services.products.map(({ order }) => order));
export type Order = Static<typeof Order>;

/** What an order buys, in words fit for a receipt. It is kept as it was when priced. */
export const Item = AnyOf(services.products.map(({ item }) => item));
export type Item = Static<typeof Item>;

export type ProductName = Order['product'];
export type OrderOf<Name extends ProductName> = Extract<Order, { product: Name }>;
export type ItemOf<Name extends ProductName> = Extract<Item, { product: Name }>;
