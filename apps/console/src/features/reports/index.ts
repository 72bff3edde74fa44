export { reportsSection } from './section.ts';
