export { connectNGenius } from './n-genius.ts';
export type {
  CardOnFile,
  PaymentGateway,
  PaymentStatus,
  RefundableOrder,
} from './payment-gateway.ts';
