import type { RegisteredFine } from '@city/contract';
import { formats, plateText } from '@city/domain';
import { html } from 'ghtml';
import sharp from 'sharp';

/** The back of a car, as a patrol's camera would see it. */
export function drawPhoto({ plate, issuedAt }: RegisteredFine): Promise<Buffer> {
  const drawing = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="960"
    height="600"
    font-family="sans-serif"
  >
    <rect width="960" height="600" fill="#d9cfbb" />
    <rect y="400" width="960" height="200" fill="#5d6168" />
    <rect x="250" y="420" width="90" height="90" rx="16" fill="#17191c" />
    <rect x="620" y="420" width="90" height="90" rx="16" fill="#17191c" />
    <path d="M320 130h320l70 150H250z" fill="#eef0f2" />
    <path d="M340 152h280l48 110H292z" fill="#33414f" />
    <rect x="220" y="270" width="520" height="190" rx="34" fill="#eef0f2" />
    <rect x="236" y="305" width="86" height="42" rx="10" fill="#c0392b" />
    <rect x="638" y="305" width="86" height="42" rx="10" fill="#c0392b" />
    <rect
      x="370"
      y="350"
      width="220"
      height="60"
      rx="8"
      fill="#fff"
      stroke="#17191c"
      stroke-width="3"
    />
    <text x="480" y="393" font-size="36" text-anchor="middle">${plateText(plate)}</text>
    <text x="24" y="572" font-size="26" fill="#fff">Sample · ${formats.en.dateTime(issuedAt)}</text>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
