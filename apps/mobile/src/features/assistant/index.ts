export { ChatButtonProvider } from './chat-button-provider.tsx';
export { ChatScreen } from './chat-screen.tsx';
