export { plateCheckSection } from './plate-check-page.tsx';
