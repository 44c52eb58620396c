import { spawn } from 'node:child_process'
import { networkInterfaces } from 'node:os'
import { startServer } from '../server/app'
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expo'

/** Starts the API where a phone on the same network can reach it, and gives its address. */
async function serveOnLocalNetwork(): Promise<string> {
  const host =
    process.env.HOST ??
    Object.values(networkInterfaces())
      .flat()
      .find(network => network?.family === 'IPv4' && !network.internal)?.address
  if (!host) throw new Error('This computer is on no network that a phone could reach it by.')
  const { url } = await startServer({ ...process.env, HOST: host })
  return url
}

async function start(): Promise<void> {
  const url = process.env.EXPO_PUBLIC_API_URL ?? (await serveOnLocalNetwork())
  console.log(`The phone will sync with ${url}`)
  spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: url },
  }).on('exit', code => process.exit(code))
}

void start()
