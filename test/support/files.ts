import { randomUUID } from 'node:crypto';
import type { StoredFile } from '@city/contract';
import sharp from 'sharp';
import type { City } from './start-city.ts';

interface User {
  accessToken(): Promise<string>;
}

export const drawPicture = (width = 400, height = 300) =>
  sharp({ create: { width, height, channels: 3, background: '#2E9E63' } });

export { SAMPLE_PDF } from './sample-pdf.ts';

export async function uploadFile(
  city: City,
  user: User,
  bytes: Uint8Array,
  { name = 'document', id = randomUUID() } = {},
): Promise<StoredFile> {
  const body = new FormData();
  body.append('file', new Blob([bytes]), name);
  const response = await fetchFile(city, user, id, { method: 'PUT', body });
  const answer = await response.json();
  if (!response.ok) throw Object.assign(new Error(JSON.stringify(answer)), answer);
  return answer;
}

export async function fetchFile(city: City, user: User, id: string, options: RequestInit = {}) {
  return fetch(`${city.apiUrl}/v1/files/${id}`, {
    ...options,
    headers: { authorization: `Bearer ${await user.accessToken()}` },
  });
}
