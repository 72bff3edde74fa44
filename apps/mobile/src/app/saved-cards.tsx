export { SavedCardsScreen as default } from '../features/payments/saved-cards-screen.tsx';
