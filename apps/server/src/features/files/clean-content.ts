import { longSideFor, MAX_IMAGE_MEGAPIXELS, SECOND_MS } from '@city/domain';
import { fileTypeFromBuffer } from 'file-type';
import type decodeHeic from 'heic-decode';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../../platform/refusal.ts';
import { createSemaphore } from '../../platform/semaphore.ts';
import { createThreadPool } from '../../platform/worker-thread-pool.ts';
import { checkPdf, hasPdfHeader } from './check-pdf.ts';

/** Enough to read the small print of a photographed page. */
const PAGE_SIDE_PIXELS = 2560;
const HEIC_TYPES = ['image/heic', 'image/heif'];
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', ...HEIC_TYPES];

const DECODING_BYTES = 300e6;
const decoding = createSemaphore(DECODING_BYTES, 15 * SECOND_MS);

/** Most images are decoded a few lines at a time. Some must be held whole, however small the file. */
function bytesPerPixel({ format, isProgressive, channels, depth, chromaSubsampling }: Metadata) {
  if (format === 'heif') return 12;
  if (format === 'webp') return 4;
  if (!isProgressive) return 1;
  if (format === 'jpeg') return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
  return depth === 'ushort' ? 2 * channels : channels;
}

// No upload is read twice, so the cache would only hold memory.
sharp.cache(false);
// One thread for each photo leaves the other cores, and most of the memory, to other requests.
sharp.concurrency(1);

/** sharp cannot decode HEIC, and the decoder that can takes a second or more of its thread. */
const heicThread = createThreadPool<{ buffer: Uint8Array }, Awaited<ReturnType<typeof decodeHeic>>>(
  import.meta.resolve('heic-decode'),
  5 * SECOND_MS,
);

/** Recognises a file by its content. A PDF stays as it is, and any image becomes a plain JPEG. */
export async function cleanContent(bytes: Buffer) {
  const { mime = '', ext } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (mime === 'application/pdf' || (!mime && hasPdfHeader(bytes))) {
    await checkPdf(bytes);
    return { bytes, contentType: 'application/pdf', extension: 'pdf' } as const;
  }
  if (!IMAGE_TYPES.includes(mime))
    throw new Refusal('unsupportedFile', { detectedType: ext ?? null });

  try {
    return {
      bytes: await toJpeg(bytes, mime),
      contentType: 'image/jpeg',
      extension: 'jpg',
    } as const;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('damagedImage');
  }
}

async function toJpeg(bytes: Buffer, mime: string): Promise<Buffer> {
  // From the header alone, before any pixel is decoded.
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  const [pixels, cost] = [header.width * header.height, bytesPerPixel(header)];
  const maxMegapixels = Math.min(MAX_IMAGE_MEGAPIXELS, Math.floor(DECODING_BYTES / cost / 1e6));
  if (pixels > maxMegapixels * 1e6) throw new Refusal('imageTooLarge', { maxMegapixels });
  // Three at most, which leaves one of Node's four threads for files and name lookups.
  using _turn = await decoding.acquire(Math.max(pixels * cost, DECODING_BYTES / 3));

  // Some phones write JPEGs that only raise warnings. sharp drops all metadata unless asked not to.
  const image = HEIC_TYPES.includes(mime)
    ? await openHeic(bytes)
    : sharp(bytes, { autoOrient: true, failOn: 'error' });
  const side = longSideFor(header, PAGE_SIDE_PIXELS);
  return await image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

async function openHeic(buffer: Buffer): Promise<Sharp> {
  const { data, width, height } = await heicThread.run({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
