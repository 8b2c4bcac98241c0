import type { Readable } from 'node:stream';
import { notFound } from '@branchline/domain/core/refusal';
import type { Config } from '#server/platform/config';
import { checkedName, isMediaName, type MediaStore } from './file-store';

const PREFIX = 'media/';

// The SDK is large, so a server that keeps its files on disk never loads it.
async function connect({ S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY, S3_SECRET_KEY }: Config) {
  const sdk = await import('@aws-sdk/client-s3');
  const client = new sdk.S3Client({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    forcePathStyle: S3_ENDPOINT !== undefined,
    credentials: S3_ACCESS_KEY ? { accessKeyId: S3_ACCESS_KEY, secretAccessKey: S3_SECRET_KEY ?? '' } : undefined,
    // Several S3-compatible stores refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Each video that is being watched holds a socket.
    requestHandler: { connectionTimeout: 10_000, httpAgent: { maxSockets: 500 }, httpsAgent: { maxSockets: 500 } },
  });
  return { sdk, client };
}

export function s3Store(config: Config, Bucket: string): MediaStore {
  const connecting = connect(config);
  const place = (name: string) => ({ Bucket, Key: PREFIX + checkedName(name) });
  return {
    async read(name, range) {
      const { sdk, client } = await connecting;
      const { Body } = await client
        .send(new sdk.GetObjectCommand({ ...place(name), Range: range && `bytes=${range.start}-${range.end}` }))
        .catch((error: unknown) => Promise.reject(error instanceof sdk.NoSuchKey ? notFound('That file') : error));
      return Body as Readable;
    },
    async write(name, Body, ContentLength) {
      const { sdk, client } = await connecting;
      await client.send(new sdk.PutObjectCommand({ ...place(name), Body, ContentLength }));
    },
    async remove(name) {
      const { sdk, client } = await connecting;
      await client.send(new sdk.DeleteObjectCommand(place(name)));
    },
    async *list() {
      const { sdk, client } = await connecting;
      for await (const page of sdk.paginateListObjectsV2({ client }, { Bucket, Prefix: PREFIX })) {
        for (const { Key = '', Size = 0 } of page.Contents ?? []) {
          const name = Key.slice(PREFIX.length);
          if (isMediaName(name)) yield { name, bytes: Size };
        }
      }
    },
  };
}
