/** How each file that the server sends begins. Its CSV has a byte order mark, and its images are all JPEG. */
const SIGNATURES = {
  pdf: [0x25, 0x50, 0x44, 0x46],
  jpeg: [0xff, 0xd8, 0xff],
  zip: [0x50, 0x4b],
  csv: [0xef, 0xbb, 0xbf],
};

export type FileType = keyof typeof SIGNATURES;

export const isOfType = (bytes: Uint8Array, type: FileType) =>
  SIGNATURES[type].every((byte, index) => bytes[index] === byte);
