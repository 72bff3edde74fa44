export { SavedCardsScreen as default } from '../features/payments/index.ts';
