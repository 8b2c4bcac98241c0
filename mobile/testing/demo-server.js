const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { request } = require('node:http');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { buffer } = require('node:stream/consumers');

/** The built server on a throwaway folder. */
async function startDemoServer() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'branchline-test-'));
  const child = spawn(process.execPath, [join(__dirname, '../../dist/branchline.js')], {
    env: { PORT: '0', PHOTO_CHECK_MODEL: 'off', DATA_DIR },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const address = /running at (http\S+)/.exec(output)?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error('The server stopped')));
  });
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    rmSync(DATA_DIR, { recursive: true, force: true });
  }
  return { url, stop };
}

/** An axios adapter, since the phone presets have no network layer. */
async function overNodeHttp(config) {
  const sent = request(new URL(config.url, config.baseURL).href, {
    method: config.method,
    headers: config.headers.toJSON(),
    agent: false,
  });
  const [response] = await once(sent.end(config.data), 'response');
  const body = await buffer(response);
  const data = config.responseType === 'arraybuffer' ? new Uint8Array(body).buffer : body.toString();
  return { config, data, status: response.statusCode, headers: response.headers };
}

module.exports = { startDemoServer, overNodeHttp };
