export { ChannelsScreen as default } from '../../features/notifications/channels-screen.tsx';
