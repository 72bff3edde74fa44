export { connectNGenius } from './n-genius.ts';
export type { PaymentGateway, PaymentStatus } from './payment-gateway.ts';
