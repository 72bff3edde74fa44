export { ChatScreen as default } from '../features/assistant/index.ts';
