export { ChannelsScreen as default } from '../../features/notifications/index.ts';
