import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { PROVIDER_FACTS } from '../../../assistant/client'
import { PROVIDERS } from '../../../assistant/conversation'
import { Group, RadioChips, Type } from '../../../components/ui'
import { useSettingsStore } from '../../../stores/settingsStore'
import { SPACE } from '../../../theme'
import { KeySetting } from './KeySetting'
import { ModelSetting } from './ModelSetting'

const OPTIONS = PROVIDERS.map((value) => ({ value, label: PROVIDER_FACTS[value].name }))

/** The AI part of Settings: the provider, and that provider's key and model. */
export function AiSettings(): ReactElement {
  const { t } = useTranslation()
  const provider = useSettingsStore((settings) => settings.provider)
  const update = useSettingsStore((settings) => settings.update)
  return (
    <Group title={t('assistant.settings.title')}>
      <Type variant="small" color="secondary">
        {t('assistant.settings.text')}
      </Type>
      <RadioChips
        label={t('assistant.settings.provider')}
        options={OPTIONS}
        value={provider}
        onChange={(chosen) => update({ provider: chosen })}
      />
      <View key={provider} style={styles.account}>
        <KeySetting provider={provider} />
        <ModelSetting provider={provider} />
      </View>
    </Group>
  )
}

const styles = StyleSheet.create({ account: { gap: SPACE.sm, marginTop: SPACE.xs } })
