#!/usr/bin/env node
import { SetupError } from '../platform/config.ts';
import { commands } from './commands.ts';
import { help } from './help.ts';

async function run(args: string[]): Promise<void> {
  const [name = 'start', ...operands] = args;
  if (name === 'help' || args.includes('--help') || args.includes('-h')) return console.log(help());

  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw new SetupError(`There is no command "${name}". See retail-crm --help.`);
  if (operands.length !== (command.operand ? 1 : 0)) {
    throw new SetupError(`Usage: retail-crm ${name} ${command.operand ?? ''}`);
  }
  await command.run(process.env, operands[0] ?? '');
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
