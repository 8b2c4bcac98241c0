// Serves the API on the local network and starts Expo, whose QR code opens the app on a phone.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { EXPO_CLI, EXPO_ENV } from './expo';

const address = Object.values(networkInterfaces())
  .flat()
  .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
if (!address) {
  console.error('This machine is on no network. Join the Wi-Fi that the phone uses, and try again.');
  process.exit(1);
}
const serverUrl = `http://${address}:${process.env.PORT ?? 3000}`;
console.log(`Phones on this network reach the server at ${serverUrl}`);

const children = [
  spawn(process.execPath, ['dist/branchline.js'], {
    env: { ...process.env, HOST: '0.0.0.0' },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [EXPO_CLI, 'start', '--go', ...process.argv.slice(2)], {
    cwd: 'mobile',
    env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: 'inherit',
  }),
];
const stopBoth = (): void => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
