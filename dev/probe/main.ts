// The probe command: runs one subcommand and prints its result as one JSON object.
import { importCommand } from './importCommand';
import type { ProbeCommand, ProbeResult } from './probeCommand';
import { scanCommand } from './scanCommand';

const COMMANDS = new Map<string, ProbeCommand>([
  ['scan', scanCommand],
  ['import', importCommand],
]);

async function runCommand([name = '', ...commandArguments]: string[]): Promise<ProbeResult> {
  const command = COMMANDS.get(name);
  if (!command) {
    const usages = [...COMMANDS.values()].map(({ usage }) => usage).join(' | ');
    return { exitCode: 2, output: { error: `usage: ${usages}` } };
  }
  try {
    return await command.run(commandArguments);
  } catch (error) {
    return {
      exitCode: 2,
      output: { error: error instanceof Error ? error.message : String(error) },
    };
  }
}

void runCommand(process.argv.slice(2)).then(({ exitCode, output }) => {
  process.stdout.write(`${JSON.stringify(output, null, 2)}\n`);
  process.exitCode = exitCode;
});
