import type { Order, Quote } from '@city/contract';
import { sum } from 'd3-array';
import { found, Refusal } from '../../../platform/refusal.ts';
import type { PaymentsContext } from '../context.ts';
import { productOf, type Products } from '../parts.ts';

export interface Basket {
  order: Order;
  moreOrders?: Order[];
}

export const ordersIn = ({ order, moreOrders = [] }: Basket) => [order, ...moreOrders];

/** The outside calls that must come before a price, each once. */
export const preparationsFor = (products: Products, basket: Basket) =>
  new Set(ordersIn(basket).flatMap((order) => productOf(products, order).beforePricing ?? []));

export async function priceOrders(
  { db, products }: Pick<PaymentsContext, 'db' | 'products'>,
  userId: string,
  basket: Basket,
  now: Date,
) {
  const orders = ordersIn(basket);
  if (orders.length > 1 && orders.some((order) => productOf(products, order).isChargedLater))
    throw new Refusal('invalidRequest', { detail: 'what is charged later must be ordered alone' });
  const lines = [];
  for (const order of orders)
    lines.push({ order, ...(await productOf(products, order).price(db, userId, order, now)) });
  return { lines, amountFils: sum(lines.map(({ amountFils }) => amountFils)) };
}

export async function quote(
  context: PaymentsContext,
  userId: string,
  basket: Basket,
): Promise<Quote> {
  for (const prepare of preparationsFor(context.products, basket)) await prepare(context, userId);
  const { lines, amountFils } = await priceOrders(context, userId, basket, context.clock.now());
  const [first, ...more] = lines.map(({ order: _order, ...line }) => line);
  return { ...found(first), amountFils, ...(more.length > 0 && { moreLines: more }) };
}
