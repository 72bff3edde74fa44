export { default } from '../../apps/mobile/app.config.ts';
