export { FineScreen as default } from '../../../features/fines/fine-screen.tsx';
