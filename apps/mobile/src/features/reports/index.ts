export { outboxSlice } from './outbox.ts';
export { SignOutWarning, UnsentAlert } from './unsent-alerts.tsx';
