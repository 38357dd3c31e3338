import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without network access. A failure throws with the command's output. */
export function runExpo(
  args: string[],
  workingDirectory: string,
  env: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
