import { afterAll, afterEach, inject } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/**
 * One server for a test file, on whichever database this run tests.
 * @example const server = await serverForThisFile();
 */
export async function serverForThisFile(options: TestServerOptions = {}): Promise<TestServer> {
  const server = await startTestServer({ postgresUrl: inject('postgresUrl'), ...options });
  afterEach(() => server.setTime(null));
  afterAll(server.stop);
  return server;
}
