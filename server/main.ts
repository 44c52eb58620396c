import { parseArgs } from 'node:util'
import { version } from '../package.json'
import { backUp, restore } from './commands/backup'
import { resetCode } from './commands/resetCode'
import { serve } from './commands/serve'
import type { Environment } from './config'
import { withStandIn } from './standIn/environment'

interface Command {
  operand?: string
  summary: string
  /** Gives what to print. */
  run: (environment: Environment, operand: string) => string | Promise<string>
}

const COMMANDS: Record<string, Command> = {
  serve: { summary: 'Serve the app and its API (the default)', run: serve },
  backup: { operand: 'FILE', summary: 'Copy all data to FILE, also while serving', run: backUp },
  restore: { operand: 'FILE', summary: 'Bring a backup back; stop the server first', run: restore },
  'reset-code': {
    operand: 'EMAIL',
    summary: 'Print a one-time code for a forgotten password',
    run: resetCode,
  },
  'stand-in': {
    summary: 'Serve from memory, with sample weather and photo findings',
    run: environment => serve(withStandIn(environment)),
  },
}

const HELP = `Usage: beekeeping-log [command]

Commands:
${Object.entries(COMMANDS)
  .map(([name, { operand = '', summary }]) => `  ${`${name} ${operand}`.padEnd(18)}${summary}`)
  .join('\n')}

Options:
  -h, --help        Show this help
  -v, --version     Show the version

Settings are environment variables. docs/server.md lists them all.
  PORT              3000
  HOST              127.0.0.1; 0.0.0.0 lets other devices connect
  DATA_DIR          ./data
  DATABASE_URL      postgres://…, in place of SQLite in DATA_DIR
  SIGN_UP           open; closed takes no new accounts
  STORAGE_LIMIT_MB  10000, for each account`

async function main(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  })
  if (values.help) return HELP
  if (values.version) return version
  const [name = 'serve', ...operands] = positionals
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined
  if (!command) throw new Error(`There is no command "${name}". See beekeeping-log --help.`)
  if (operands.length !== (command.operand ? 1 : 0)) {
    throw new Error(`Usage: beekeeping-log ${name} ${command.operand ?? ''}`)
  }
  return command.run(process.env, operands[0] ?? '')
}

// A rejected connection to "localhost" is one error for each of its addresses, with no message.
function describe(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describe).join('\n')
  return error instanceof Error ? error.message : String(error)
}

main().then(console.log, (error: unknown) => {
  console.error(`beekeeping-log: ${describe(error)}`)
  process.exit(1)
})
