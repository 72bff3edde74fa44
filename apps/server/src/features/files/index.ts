export { attachFiles, attachmentsOf } from './attachments.ts';
export { filesFeature } from './feature.ts';
export { readBytes, sendAttachment } from './send-file.ts';
export { sweepFilesNow } from './sweep-files.ts';
