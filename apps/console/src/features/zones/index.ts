export { holidaysSection } from './holidays-page.tsx';
export { zonesSection } from './zones-page.tsx';
