export { attachFiles, attachmentsOf } from './attachments.ts';
export { filesFeature } from './feature.ts';
export { sendAttachment } from './send-file.ts';
export { sweepFilesNow } from './sweep-files.ts';
