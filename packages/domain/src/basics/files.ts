export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Above the 50 and 64 megapixels of phones' full-resolution modes. */
export const MAX_IMAGE_MEGAPIXELS = 70;
