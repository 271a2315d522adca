import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native'
import type { Provider } from '../../../assistant/conversation'
import { Banner, Button, Field, Icon, IconButton, Type } from '../../../components/ui'
import { providers, useAccount } from '../../../stores/providerStore'
import { SPACE } from '../../../theme'
import { describeFailure } from '../../assistant/failureModel'

/** Where each provider's keys are made. */
const KEY_SITES: Record<Provider, string> = { openai: 'platform.openai.com', mistral: 'console.mistral.ai' }

function Verdict({ provider }: { provider: Provider }): ReactElement | null {
  const { t } = useTranslation()
  const { test } = useAccount(provider)
  const { model } = providers.accessTo(provider)
  const failure = test.status === 'failed' ? describeFailure(t, test.failure) : null
  const passed = test.status === 'passed' ? t('assistant.settings.passed', { model }) : null
  const spoken = passed ?? failure?.title
  useEffect(() => {
    // iOS has no live regions.
    if (spoken && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken)
  }, [spoken])

  if (failure) return <Banner tone={failure.tone} title={failure.title} text={failure.text} />
  return passed ? (
    <View role="status" aria-live="polite" style={styles.passed}>
      <Icon name="checkmark-circle" color="green" />
      <Type variant="small" color="green" style={styles.passedText}>
        {passed}
      </Type>
    </View>
  ) : null
}

export function KeySetting({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation()
  const { key, saveFailed, test } = useAccount(provider)
  const [shown, setShown] = useState(false)
  const testing = test.status === 'testing'
  return (
    <View style={styles.setting}>
      <Field
        label={t('assistant.settings.key')}
        placeholder={t('assistant.settings.keyPlaceholder')}
        value={key}
        onChangeText={(text) => providers.setKey(provider, text)}
        secureTextEntry={!shown}
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="done"
        trailing={
          <IconButton
            kind="bare"
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={t(shown ? 'assistant.settings.hideKey' : 'assistant.settings.showKey')}
            onPress={() => setShown(!shown)}
          />
        }
      />
      <Type variant="small" color="secondary">
        {t(`assistant.settings.${Platform.OS === 'web' ? 'keyHintPreview' : 'keyHint'}`, { site: KEY_SITES[provider] })}
      </Type>
      {saveFailed && (
        <Banner tone="red" text={t('assistant.settings.keyNotSaved')}>
          <Button compact label={t('assistant.saveAgain')} onPress={() => providers.setKey(provider, key)} />
        </Banner>
      )}
      <Button
        compact
        kind="outline"
        icon="flash-outline"
        label={t('assistant.settings.test')}
        busy={testing}
        disabled={key === '' || testing}
        onPress={() => providers.testKey(provider)}
      />
      <Verdict provider={provider} />
    </View>
  )
}

const styles = StyleSheet.create({
  setting: { gap: SPACE.sm, marginBottom: SPACE.md },
  passed: { flexDirection: 'row', gap: SPACE.sm },
  passedText: { flex: 1 },
})
