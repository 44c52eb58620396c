import { useEffect, useRef, type RefObject } from 'react'
import type { TextInput, TextInputProps } from 'react-native'
import type { Dictation } from '@/stores/quickLog/dictation'

type CaretProps = Pick<TextInputProps, 'onPressIn' | 'onPointerDown' | 'onSelectionChange'>

function placeCaret(input: TextInput | HTMLTextAreaElement | null, at: number): void {
  if (input && 'setSelectionRange' in input) input.setSelectionRange(at, at)
  else input?.setSelection(at, at)
}

/**
 * Keeps the caret after what was already said: words dictated among an earlier hive's would never
 * be read. Only a touch is corrected, as moving the caret under a keyboard might end dictation.
 */
export function useCaretGuard(
  dictation: Dictation,
): CaretProps & { ref: RefObject<TextInput | null> } {
  const ref = useRef<TextInput>(null)
  const wasTouched = useRef(false)
  useEffect(() => {
    if (dictation.length > 0) placeCaret(ref.current, dictation.length)
  }, [dictation])

  function noteTouch(): void {
    wasTouched.current = true
  }

  return {
    ref,
    onPressIn: noteTouch,
    onPointerDown: noteTouch,
    onSelectionChange({ nativeEvent: { selection } }) {
      const strayed = wasTouched.current && selection.start < dictation.closedLength
      wasTouched.current = false
      if (strayed) placeCaret(ref.current, dictation.length)
    },
  }
}
