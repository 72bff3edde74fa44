export { CorrectionScreen } from './correction-screen.tsx';
export { ExtendScreen } from './extend-screen.tsx';
export { SessionScreen } from './session-screen.tsx';
export { SessionsScreen } from './sessions-screen.tsx';
export { StartParkingScreen } from './start-parking-screen.tsx';
export { useLocalReminders } from './use-local-reminders.ts';
