import type { ReactElement } from 'react'
import { TextEntry, useSchemaForm } from '@/components/forms'
import { Button } from '@/components/ui'
import { codeFormSchema, type TagMiss } from '@/domain/tags/findTag'
import { useTranslation } from '@/hooks/useTranslation'

export function CodeForm({ onCode }: { onCode: (code: string) => TagMiss | null }): ReactElement {
  const { t } = useTranslation()
  const form = useSchemaForm(codeFormSchema, { code: '' })
  const submit = form.handleSubmit(({ code }) => {
    const miss = onCode(code)
    if (miss) form.setError('code', { message: t(`scan.${miss}`) })
    else form.resetField('code')
  })
  return (
    <>
      <TextEntry
        control={form.control}
        name="code"
        label={t('scan.enterCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('scan.open')} onPress={() => submit()} />
    </>
  )
}
