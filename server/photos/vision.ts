import sharp from 'sharp'
import { z } from 'zod'
import type { Subject } from './analyser'

const SENT_SIDE = 1280

const observationsSchema = z.object({ observations: z.array(z.string().max(300)).max(6) })

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
})

interface VisionServer {
  url: string
  model: string
  key: string | undefined
}

function instructions(language: string): string {
  const name = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' }).of(language)
  return [
    'A beekeeper took this photo during a hive inspection.',
    'List up to five things that are plainly visible on the comb, such as brood, stores or queen cells.',
    'Do not diagnose disease, advise treatment or guess. If the photo shows no comb, say only that.',
    `Write each as one short sentence in ${name ?? 'English'}.`,
    'Reply with JSON only: {"observations": ["..."]}',
  ].join(' ')
}

/** Speaks the chat-completions protocol of llama.cpp and Ollama. */
export async function askVisionModel(
  { url, model, key }: VisionServer,
  { photoFile, language, signal }: Subject,
): Promise<string[]> {
  const jpeg = await sharp(photoFile)
    .resize(SENT_SIDE, SENT_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
  const content = [
    { type: 'text', text: instructions(language) },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } },
  ]
  const base = url.replace(/(\/v1(\/chat\/completions)?)?\/*$/, '')
  const response = await fetch(`${base}/v1/chat/completions`, {
    method: 'POST',
    signal,
    headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
    body: JSON.stringify({
      model,
      temperature: 0,
      messages: [{ role: 'user', content }],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'observations', schema: z.toJSONSchema(observationsSchema) },
      },
    }),
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`The vision server answered ${response.status}`)
  const answer = completionSchema.parse(JSON.parse(text)).choices[0]?.message.content ?? ''
  // A server that does not enforce the schema lets a model wrap its JSON in a code fence.
  const json: unknown = JSON.parse(answer.trim().replace(/^```(json)?|```$/g, ''))
  const observations = observationsSchema.parse(json).observations.map(line => line.trim())
  return [...new Set(observations.filter(Boolean))]
}
