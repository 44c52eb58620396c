import { once } from 'node:events'
import { createServer } from 'node:net'
import { createInterface } from 'node:readline'

/** Just enough SMTP to take a message, or to reject its recipient while `rejecting` is set. */
export async function startMailServer() {
  const mailbox = { messages: [], rejecting: false }
  const server = createServer(socket => {
    const say = line => socket.write(`${line}\r\n`)
    let to = ''
    let text = null
    socket.on('error', () => {})
    say('220 ready')
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', line => {
      if (text !== null && line !== '.') text += `${line}\n`
      else if (text !== null) {
        mailbox.messages.push({ to, text: text.replaceAll('=\n', '') })
        text = null
        say('250 queued')
      } else if (line === 'DATA') {
        text = ''
        say('354 go on')
      } else if (line.startsWith('RCPT')) {
        to = /<(.*)>/.exec(line)[1]
        say(mailbox.rejecting ? '550 rejected' : '250 ok')
      } else say('250 ok')
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return { mailbox, url: `smtp://127.0.0.1:${server.address().port}`, stop: () => server.close() }
}
