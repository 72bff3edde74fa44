export { BalanceTiles } from './balances.tsx';
export { LinkPrompt, LinkRows } from './link-prompts.tsx';
export { LoadAlert } from './load-alert.tsx';
export { rechargeView } from './product-view.tsx';
export { useFreshAccounts } from './use-fresh-accounts.ts';
