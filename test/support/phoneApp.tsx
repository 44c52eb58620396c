import { randomUUID } from 'node:crypto'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { deviceStorage } from '@/services/storage/deviceStorage'
import { withPrefix, writeJson } from '@/services/storage/keyValue'
import { Logbook } from '@/services/logbook/logbook'
import { useSessionStore } from '@/stores/sessionStore'
import { stopSyncing } from '@/stores/syncStore'

jest.mock('@/services/api/http', () => {
  const actual = jest.requireActual('@/services/api/http')
  const noSignal = () => Promise.reject(new actual.ApiFailure('unreachable'))
  return { ...actual, createHttp: () => ({ request: noSignal, post: noSignal }) }
})

afterEach(() => act(stopSyncing))

/** Starts the whole app at `url`, with no signal, signed in to an account that holds `records`. */
export async function openApp(records, url = '/', plan = 'free') {
  const user = {
    id: randomUUID(),
    email: 'keeper@example.org',
    plan,
    proSource: null,
    proExpiresAt: null,
  }
  const seeded = await Logbook.open(withPrefix(deviceStorage, `${user.id}/`))
  await seeded.sync.receive(records, '1')
  await writeJson(deviceStorage, 'account', { user, usage: null })
  useSessionStore.setState(useSessionStore.getInitialState())
  renderRouter('./app', { initialUrl: url })
  await screen.findAllByRole('heading', {}, { timeout: 60_000 })
  return useSessionStore.getState().session
}

export async function tap(role, name) {
  const target = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(target))
}
