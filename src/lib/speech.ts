import { createSpeech, type Speech } from '@/domain/speech/speech'
import type { Vocabulary } from '@/domain/speech/vocabulary'
import english from '@/locales/speech/en'

let vocabulary: Vocabulary = english
let speech: Speech | undefined

export function setVocabulary(next: Vocabulary): void {
  if (next !== vocabulary) speech = undefined
  vocabulary = next
}

/** In the app's language. Built on first use, so that a keeper who only taps never waits for it. */
export function currentSpeech(): Speech {
  speech ??= createSpeech(vocabulary)
  return speech
}
