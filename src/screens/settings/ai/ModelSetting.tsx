import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { PROVIDER_FACTS } from '../../../assistant/client'
import type { Provider } from '../../../assistant/conversation'
import { Field, IconButton, Type } from '../../../components/ui'
import { providers, useAccount } from '../../../stores/providerStore'
import { useSettingsStore } from '../../../stores/settingsStore'
import { ModelSheet } from './ModelSheet'

const LONGEST_NAME = 200

export function ModelSetting({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation()
  const models = useSettingsStore((settings) => settings.models)
  const update = useSettingsStore((settings) => settings.update)
  const { key } = useAccount(provider)
  const [choosing, setChoosing] = useState(false)
  const setModel = (model: string): void => update({ models: { ...models, [provider]: model } })

  function choose() {
    Keyboard.dismiss()
    setChoosing(true)
    void providers.loadModels(provider)
  }

  return (
    <>
      <Field
        label={t('assistant.settings.model')}
        placeholder={PROVIDER_FACTS[provider].defaultModel}
        value={models[provider]}
        onChangeText={setModel}
        maxLength={LONGEST_NAME}
        returnKeyType="done"
        trailing={
          <IconButton
            kind="bare"
            icon="chevron-down"
            label={t('assistant.settings.choose')}
            disabled={key === ''}
            onPress={choose}
          />
        }
      />
      <Type variant="small" color="secondary">
        {t('assistant.settings.modelHint')}
      </Type>
      {choosing && (
        <ModelSheet
          provider={provider}
          setting={models[provider]}
          onChoose={setModel}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
