export { NotFoundScreen as default } from '../ui/index.ts';
