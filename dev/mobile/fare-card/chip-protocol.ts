/**
 * What the simulated card and the issuer's stand-in say to each other, in hexadecimal. It borrows
 * DESFire's command codes and its staged transaction. The layout is made up, and a session number
 * takes the place of cryptography.
 */
export const COMMANDS = {
  authenticate: 'aa',
  read: 'bd',
  credit: '0c',
  writeNumber: '3d',
  commit: 'c7',
};

export const STATUS = { ok: '00', refused: 'ae' };

/** A code, then values of five bytes each. The first value is the session's number. */
export const encodeFrame = (code: string, ...values: number[]) =>
  code + values.map((value) => value.toString(16).padStart(10, '0')).join('');

export function decodeFrame(frame: string) {
  const [session, value = 0] = (frame.slice(2).match(/.{10}/g) ?? []).map((hex) =>
    parseInt(hex, 16),
  );
  return { code: frame.slice(0, 2), session, value };
}
