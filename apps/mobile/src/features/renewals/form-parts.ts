export { DeliveryChoice } from './delivery-choice.tsx';
