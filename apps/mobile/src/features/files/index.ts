export { Attachments } from './attachments.tsx';
export { photoPlace, Photos } from './photos.tsx';
export { SourceButtons } from './source-buttons.tsx';
export { uploadFile } from './upload-file.ts';
export { useUploads } from './use-uploads.ts';
