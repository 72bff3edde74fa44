export { CorrectionScreen } from './correction-screen.tsx';
export { ExtendScreen } from './extend-screen.tsx';
export { ParkPrompt } from './park-prompt.tsx';
export { extensionView, parkingView } from './product-views.ts';
export { SessionCard } from './session-card.tsx';
export { SessionScreen } from './session-screen.tsx';
export { SessionsScreen } from './sessions-screen.tsx';
export { StartParkingScreen } from './start-parking-screen.tsx';
export { useLocalReminders } from './use-local-reminders.ts';
