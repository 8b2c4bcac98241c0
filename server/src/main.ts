#!/usr/bin/env node
import { COMMANDS } from './commands/index';
import { readConfig, StartupError } from './platform/config';
import { VERSION } from './platform/version';

const help = (): string =>
  [
    'Usage: branchline [command]\n',
    ...Object.entries(COMMANDS).map(([name, { usage, summary }]) => `  ${`${name} ${usage}`.padEnd(28)}${summary}`),
    `  ${'--help, --version'.padEnd(28)}Show this text, or the version`,
    '\nSettings come from environment variables such as PORT, HOST, DATA_DIR and DATABASE_URL.',
  ].join('\n');

async function main([name = 'serve', ...args]: string[]): Promise<void> {
  if ([name, ...args].some((word) => word === '--help' || word === '-h')) return console.log(help());
  if (name === '--version') return console.log(VERSION);
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new StartupError(`Unknown command "${name}".\n\n${help()}`);
  await command.run(readConfig(process.env), args);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
