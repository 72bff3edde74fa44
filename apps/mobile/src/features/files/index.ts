export { Attachments } from './attachments.tsx';
export { useUploads } from './use-uploads.ts';
