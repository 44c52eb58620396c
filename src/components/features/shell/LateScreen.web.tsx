import { useRoute } from 'expo-router'
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react'
import { Button, EmptyState, Page } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { loadLateScreens, useLateScreens } from './lateScreens.web'

/** In the web build, metro.config.js gives the router this for each screen that is loaded late. */
export default function LateScreen(): ReactElement {
  const { t } = useTranslation()
  const { name } = useRoute()
  const { routes, hasFailed } = useLateScreens()
  useEffect(() => loadLateScreens(), [])
  if (routes) return createElement(routes<{ default: ComponentType }>(`./${name}.tsx`).default)
  return (
    <Page title={hasFailed ? '' : t('common.loading')}>
      {hasFailed && (
        <EmptyState icon="cloud-alert-outline" title={t('rejection.unreachable')}>
          <Button label={t('common.retry')} onPress={loadLateScreens} />
        </EmptyState>
      )}
    </Page>
  )
}
