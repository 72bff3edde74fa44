export { connectNGenius } from './n-genius.ts';
export type { CardOnFile, OpenedOrder, PaymentGateway, PaymentStatus } from './payment-gateway.ts';
