import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { builtPath } from '#server/platform/built-files';
import { apiClient, type ApiClient } from './api-client';

type Settings = Record<string, string>;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Everything it has printed. */
  output: string[];
  as: (accessToken?: string) => ApiClient;
  /** Resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

const environment = (settings: Settings): NodeJS.ProcessEnv => ({
  PATH: process.env.PATH,
  PORT: '0',
  PHOTO_CHECK_MODEL: 'off',
  ...settings,
});

/** Runs the built command to its end. It rejects with `stderr` when the command fails. */
export const runCommand = (args: string[], settings: Settings): Promise<{ stdout: string }> =>
  promisify(execFile)(process.execPath, [builtPath('branchline.js'), ...args], { env: environment(settings) });

/** The built server as a process of its own. `command` replaces the way it is started. */
export async function spawnServer(
  settings: Settings,
  command = [process.execPath, builtPath('branchline.js')],
): Promise<ServerProcess> {
  const [program = '', ...args] = command;
  const child = spawn(program, args, { env: environment(settings), stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  const output: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        const address = /running at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    child.once('close', () => reject(new Error(output.join('\n'))));
  });
  return {
    url,
    child,
    output,
    as: (accessToken) => apiClient(url, accessToken === undefined ? undefined : () => accessToken),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}
