export { permitsSection } from './section.ts';
