// Runs the demo where a phone on the same network can reach it, and Expo pointed at it.
import './build.mjs';
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { BUILT_COMMAND, EXPO, root, run } from './support.mjs';

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
if (!host) {
  console.error("This computer is not on a network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}
const apiUrl = `http://${host}:${process.env.PORT ?? 4000}`;
console.log(`Anyone on this network can open the demo at ${apiUrl} until you stop it.`);

const server = spawn(process.execPath, [BUILT_COMMAND, 'demo'], {
  cwd: root,
  env: { ...process.env, HOST: host },
  stdio: ['ignore', 'inherit', 'inherit'],
});
run(process.execPath, [EXPO, 'start', '--port', '8081'], {
  cwd: join(root, 'apps/mobile'),
  env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
server.kill();
