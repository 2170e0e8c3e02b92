import { spawnSync } from 'node:child_process';

interface CommandOptions {
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Runs a command with inherited output, and exits this process when it fails. */
export function runCommand(
  command: string,
  args: string[],
  { cwd, env }: CommandOptions = {},
): void {
  const { status, error } = spawnSync(command, args, {
    stdio: 'inherit',
    cwd,
    env: { ...process.env, ...env },
  });
  if (error)
    console.error(`cannot run "${command}": is it installed and on PATH? (${error.message})`);
  if (status !== 0) process.exit(status ?? 1);
}
