import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, DeleteObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { findSeaweed, freePort, waitUntil } from './programs';

export interface TestBucket {
  /** The server's S3 settings for an empty bucket. */
  settings: Record<string, string>;
  stop: () => Promise<void>;
}

const [Bucket, accessKeyId, secretAccessKey] = ['branchline', 'test-access-key', 'test-secret-key'];

async function portFlags(s3Port: number): Promise<string[]> {
  const flags = [`-s3.port=${s3Port}`, `-s3.port.grpc=${await freePort()}`, '-s3.port.iceberg=0'];
  for (const part of ['master', 'volume', 'filer']) {
    flags.push(`-${part}.port=${await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  }
  return flags;
}

async function makeBucket(endpoint: string): Promise<void> {
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });
  await waitUntil(() => client.send(new CreateBucketCommand({ Bucket })));
  // The gateway answers before there is a volume to write to.
  await waitUntil(() => client.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: Buffer.alloc(4096) })));
  await client.send(new DeleteObjectCommand({ Bucket, Key: 'ready' }));
  client.destroy();
}

/** A throwaway SeaweedFS with its S3 gateway, on loopback and with telemetry off. */
export async function startSeaweed(): Promise<TestBucket> {
  const program = findSeaweed();
  if (!program) throw new Error('SeaweedFS is not installed');
  const folder = mkdtempSync(join(tmpdir(), 'branchline-seaweed-'));
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const port = await freePort();
  const flags = [
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...[`-dir=${folder}`, '-master.volumeSizeLimitMB=1024', '-volume.max=30', '-master.electionTimeout=1s'],
    ...[`-filer.localSocket=${folder}/filer.sock`, `-s3.localSocket=${folder}/s3.sock`],
    ...['-s3', `-s3.config=${folder}/s3.json`, ...(await portFlags(port))],
  ];
  const child = spawn(program, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }
  const S3_ENDPOINT = `http://127.0.0.1:${port}`;
  await makeBucket(S3_ENDPOINT).catch((error: unknown) => stop().then(() => Promise.reject(error)));
  return {
    settings: { S3_ENDPOINT, S3_BUCKET: Bucket, S3_ACCESS_KEY: accessKeyId, S3_SECRET_KEY: secretAccessKey },
    stop,
  };
}
