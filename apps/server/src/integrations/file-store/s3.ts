import { SECOND_MS } from '@city/domain';
import { AwsV4Signer } from 'aws4fetch';
import { OperatorError } from '../../platform/operator-error.ts';
import { outsideService } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import type { FileStore } from './file-store.ts';

const call = outsideService('fileStore', 15 * SECOND_MS);

export const S3_SETTINGS = [
  'S3_BUCKET_URL',
  'S3_REGION',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

export function connectS3(settings: Pick<Settings, (typeof S3_SETTINGS)[number]>): FileStore {
  const {
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
    S3_REGION: region,
  } = settings;
  if (!accessKeyId || !secretAccessKey)
    throw new OperatorError('S3_BUCKET_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');

  const send = async (
    method: 'GET' | 'PUT' | 'DELETE',
    id: string,
    body?: Buffer,
  ): Promise<Buffer | undefined> => {
    const url = `${settings.S3_BUCKET_URL}/${id}`;
    const { headers } = await new AwsV4Signer({
      method,
      url,
      accessKeyId,
      secretAccessKey,
      region,
      service: 's3',
    }).sign();
    const reply = await call(url, { method, headers: Object.fromEntries(headers), body });
    // A missing bucket is a 404 too, under another code.
    if (reply.status === 404 && reply.bytes.includes('<Code>NoSuchKey</Code>')) return undefined;
    reply.expectSuccess();
    return reply.bytes;
  };

  return {
    put: async (id, bytes) => {
      await send('PUT', id, bytes);
    },
    get: (id) => send('GET', id),
    remove: async (id) => {
      await send('DELETE', id);
    },
  };
}
