import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@city/domain';
import { parse } from 'content-disposition';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  drawPicture,
  fetchFile,
  SAMPLE_PDF,
  uploadFile,
} from '../../../../../test/support/files.ts';
import { cityForFile, signIn } from '../../../../../test/support/index.ts';
import { connectFileStore } from '../../integrations/file-store/index.ts';
import { attachFiles } from './attachments.ts';

// With the S3 settings in the environment, these tests run against that server.
const settings = Object.fromEntries(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('TEST_S3_'))
    .map(([name, value]) => [name.slice(5), value]),
);
const city = await cityForFile({ settings });
const user = await signIn(city);

const upload = (bytes: Uint8Array, options?: object) => uploadFile(city, user, bytes, options);
const bytesOf = async ({ id }) =>
  Buffer.from(await (await fetchFile(city, user, id)).arrayBuffer());
const attach = (recordId: string, files: { id: string }[], owner = user) =>
  city.db.transaction().execute((tx) =>
    attachFiles(tx, {
      userId: owner.profile.id,
      recordId,
      fileIds: files.map(({ id }) => id),
      now: city.clock.now(),
    }),
  );
const paddedPdf = (size: number) => Buffer.concat([SAMPLE_PDF], size);

test('a 400 × 300 photo with orientation 6 is stored upright, without its metadata', async () => {
  const photo = await drawPicture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '25/1 12/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { width, height, exif, orientation } = await sharp(
    await bytesOf(await upload(photo)),
  ).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 300, height: 400 });
});

test('a HEIC photo named a.jpg is recognised by its content, and becomes a JPEG', async () => {
  const stored = sharp(
    await bytesOf(await upload(await readFile('test/fixtures/red.heic'), { name: 'a.jpg' })),
  );
  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 128, height: 96 });
  expect((await stored.stats()).dominant.r).toBeGreaterThan(240);
});

test.each(['png', 'webp'] as const)('a large %s is shrunk', async (format) => {
  const file = await upload(await drawPicture(3200, 1600).toFormat(format).toBuffer(), {
    name: `scan.${format}`,
  });
  expect(file).toMatchObject({ name: 'scan.jpg', contentType: 'image/jpeg' });
  expect(await sharp(await bytesOf(file)).metadata()).toMatchObject({ width: 2560, height: 1280 });
});

test('a long screenshot stays wide enough to read', async () => {
  const file = await upload(await drawPicture(1080, 12_000).png().toBuffer());
  expect(await sharp(await bytesOf(file)).metadata()).toMatchObject({
    width: 1080,
    height: 12_000,
  });
});

test('what is transparent becomes white', async () => {
  const file = await upload(await drawPicture().ensureAlpha(0).png().toBuffer());
  expect((await sharp(await bytesOf(file)).stats()).channels[0].min).toBe(255);
});

test.each([
  ['a line feed before it', Buffer.from(`\n${SAMPLE_PDF.toString()}`)],
  [
    'a web page after it',
    Buffer.from(`${SAMPLE_PDF.toString()}\n${'<p>Thank you</p>'.repeat(200)}`),
  ],
  ['only its editing locked', await readFile('test/fixtures/editing-locked.pdf')],
])('a PDF with %s is accepted', async (_, pdf) => {
  expect(await upload(pdf)).toMatchObject({ contentType: 'application/pdf' });
});

test.each([
  ['needs a password', await readFile('test/fixtures/locked.pdf'), 'lockedPdf'],
  ['is cut short', SAMPLE_PDF.subarray(0, -60), 'damagedPdf'],
  [
    'is cut short after its first page',
    Buffer.from(`${SAMPLE_PDF.toString()}\n5 0 obj <</Le`),
    'damagedPdf',
  ],
  ['has no page', Buffer.from('%PDF-1.4\n%%EOF'), 'damagedPdf'],
])('a PDF that %s is refused', async (_, pdf, code) => {
  await expect(upload(pdf)).rejects.toMatchObject({ code });
});

test('a PDF that a web server followed with its own page is accepted', async () => {
  const pdf = Buffer.concat([SAMPLE_PDF, Buffer.from('\n<html>The object has moved</html>')]);
  expect(await upload(pdf)).toMatchObject({ contentType: 'application/pdf' });
});

test('a PDF comes back whole, as an attachment whose name stays text', async () => {
  const file = await upload(SAMPLE_PDF, { name: '../عقد; <b>\u202E.html' });
  const response = await fetchFile(city, user, file.id);
  expect(parse(response.headers.get('content-disposition')!)).toMatchObject({
    type: 'attachment',
    parameters: { filename: 'عقد; <b>.pdf' },
  });
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(SAMPLE_PDF);
});

test('anything else is refused, by name', async () => {
  await expect(upload(await drawPicture().gif().toBuffer())).rejects.toMatchObject({
    code: 'unsupportedFile',
    params: { detectedType: 'gif' },
  });
  await expect(upload(Buffer.from('<svg onload="x"/>'), { name: 'a.png' })).rejects.toMatchObject({
    code: 'unsupportedFile',
  });
  await expect(upload(Buffer.alloc(0))).rejects.toMatchObject({ code: 'unsupportedFile' });
  await expect(
    upload((await drawPicture().jpeg().toBuffer()).subarray(0, 400)),
  ).rejects.toMatchObject({ code: 'damagedImage' });
  expect(
    (await fetchFile(city, user, randomUUID(), { method: 'PUT', body: new FormData() })).status,
  ).toBe(400);
});

test('20 MB is accepted, and more bytes or pixels are refused with the limit', async () => {
  expect((await upload(paddedPdf(MAX_FILE_BYTES))).sizeBytes).toBe(MAX_FILE_BYTES);
  await expect(upload(paddedPdf(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
    code: 'fileTooLarge',
    params: { maxMegabytes: 20 },
  });

  const huge = await drawPicture().jpeg().toBuffer();
  huge.writeUInt32BE(0x4e204e20, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  await expect(upload(huge)).rejects.toMatchObject({ code: 'imageTooLarge' });
});

test('an image that must be decoded whole has a lower limit, which the refusal gives', async () => {
  const scan = await drawPicture()
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  scan.writeUInt32BE(0x1f401f40, scan.indexOf(Buffer.from([0xff, 0xc2])) + 5);
  await expect(upload(scan)).rejects.toMatchObject({ params: { maxMegapixels: 50 } });
});

test('uploads sent together cannot pass the limit of 50', async () => {
  const hoarder = await signIn(city);
  const send = (length: number) =>
    Promise.allSettled(Array.from({ length }, () => uploadFile(city, hoarder, SAMPLE_PDF)));
  const outcomes = [...(await send(45)), ...(await send(8))];
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
    Array(3).fill('tooManyUploads'),
  );
});

test('the server needs a folder that it can use, or a bucket', () => {
  const connectTo = (FILES_DIR?: string) => () => connectFileStore({ FILES_DIR });
  expect(connectTo()).toThrow('Set FILES_DIR');
  expect(connectTo('package.json/files')).toThrow('Cannot keep files in FILES_DIR');
});

test('sending a file again stores it once', async () => {
  const id = randomUUID();
  const [first, second] = await Promise.all([
    upload(SAMPLE_PDF, { id }),
    upload(SAMPLE_PDF, { id }),
  ]);
  expect(second).toEqual(first);
  expect(await upload(paddedPdf(999), { id })).toEqual(first);
});

test('another user can neither fetch, replace nor attach a file', async () => {
  const [file, stranger] = [await upload(SAMPLE_PDF), await signIn(city)];
  expect((await fetchFile(city, stranger, file.id)).status).toBe(404);
  await expect(uploadFile(city, stranger, paddedPdf(999), file)).rejects.toMatchObject({
    status: 404,
  });
  await expect(attach(randomUUID(), [file], stranger)).rejects.toMatchObject({
    problem: { code: 'fileMissing' },
  });
  expect(await bytesOf(file)).toEqual(SAMPLE_PDF);
});

test('after a day, files that nothing uses are swept, and shared ones stay', async () => {
  const [unused, dropped, shared] = [
    await upload(SAMPLE_PDF),
    await upload(SAMPLE_PDF),
    await upload(SAMPLE_PDF),
  ];
  const record = randomUUID();
  await attach(record, [dropped, shared]);
  await attach(randomUUID(), [shared]);
  await attach(record, []);

  await city.pass(25 * 60);
  expect(await bytesOf(shared)).toEqual(SAMPLE_PDF);
  for (const { id } of [unused, dropped]) {
    expect((await fetchFile(city, user, id)).status).toBe(404);
    expect(await connectFileStore(city.settings).get(id)).toBeUndefined();
  }
});
