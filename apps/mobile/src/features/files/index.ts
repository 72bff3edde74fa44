import { defineFeature } from '../../define-feature.ts';
import { refusals } from './refusals.ts';

export { Attachments } from './attachments.tsx';
export { FileRow } from './file-row.tsx';
export { photoPlace } from './local-copies.ts';
export { Photos } from './photos.tsx';
export { SourceButtons } from './source-buttons.tsx';
export { uploadFile } from './upload-file.ts';
export { useAttachments, useUploads } from './use-uploads.ts';

export const files = defineFeature({ refusals });
