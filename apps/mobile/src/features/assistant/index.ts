export { ChatButtonProvider } from './chat-button-provider.tsx';
