import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const { resolve: resolveModule } = createRequire(import.meta.url);
const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');

// Without these, Expo downloads tools and announces itself on the local network.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnExpo(expoArguments: string[], stdio: StdioOptions): ChildProcess {
  // Skia loads its WebAssembly build from the site's root.
  cpSync(
    resolveModule('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(PROJECT_DIRECTORY, 'public/canvaskit.wasm'),
  );
  return spawn(process.execPath, [resolveModule('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio,
  });
}

/**
 * Writes a minified browser build of the dev entry to `BUILD_DIRECTORY`.
 * Set REUSE_BUILD=1 to keep the last build, when only tests or the server have changed.
 */
export async function buildWebApp(): Promise<void> {
  if (process.env.REUSE_BUILD) return;
  const expo = spawnExpo(['export', '--platform', 'web'], ['ignore', 'ignore', 'inherit']);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
