import { startServer } from '../server';
import type { Command } from './command';

export const serve: Command = {
  usage: '',
  summary: 'Serve the API and the app (the default)',
  async run(config) {
    const server = await startServer(config);
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
    }
    console.log(`Branchline is running at ${config.PUBLIC_URL ?? server.url}`);
  },
};
