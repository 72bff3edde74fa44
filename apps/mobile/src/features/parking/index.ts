export { ParkPrompt } from './park-prompt.tsx';
export { extensionView, parkingView } from './product-views.ts';
export { SessionCard } from './session-card.tsx';
