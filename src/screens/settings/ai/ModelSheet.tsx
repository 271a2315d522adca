import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { modelFor, PROVIDER_FACTS } from '../../../assistant/client'
import type { Provider } from '../../../assistant/conversation'
import { Banner, Button, Icon, RuledRow, Sheet, Type } from '../../../components/ui'
import { providers, useAccount } from '../../../stores/providerStore'
import { SIZE, SPACE, usePalette } from '../../../theme'
import { listFailure, modelOptions } from './aiSettingsModel'

interface Props {
  provider: Provider
  setting: string
  onChoose(setting: string): void
  onClose(): void
}

/** The provider's current chat models, under the app's default. */
export function ModelSheet({ provider, setting, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const { secondary } = usePalette()
  const { modelChoices } = useAccount(provider)
  const title = t('assistant.settings.listTitle', { provider: PROVIDER_FACTS[provider].name })
  const options = modelOptions(provider, modelChoices.status === 'ready' ? modelChoices.models : [])
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="outline" label={t('common.close')} onPress={onClose} />}
    >
      <View role="radiogroup" aria-label={title}>
        {options.map(({ name, value }) => {
          const checked = name === modelFor(provider, setting)
          const note = value === '' ? t('assistant.settings.default') : null
          return (
            <RuledRow
              key={name}
              role="radio"
              label={note ? `${name}, ${note}` : name}
              aria-checked={checked}
              style={styles.option}
              trailing={checked ? <Icon name="checkmark" color="accent" /> : null}
              onPress={() => {
                onChoose(value)
                onClose()
              }}
            >
              <Type variant={checked ? 'strong' : 'body'}>{name}</Type>
              {note && (
                <Type variant="label" color="secondary">
                  {note}
                </Type>
              )}
            </RuledRow>
          )
        })}
      </View>
      {modelChoices.status === 'loading' && (
        <View style={styles.loading}>
          <ActivityIndicator color={secondary} aria-hidden />
          <Type variant="small" color="secondary">
            {t('assistant.settings.listLoading')}
          </Type>
        </View>
      )}
      {modelChoices.status === 'failed' && (
        <Banner {...listFailure(t, modelChoices.failure)}>
          <Button compact label={t('common.retry')} onPress={() => providers.loadModels(provider)} />
        </Banner>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  option: { minHeight: SIZE.touch },
  loading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
})
