import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ConfirmDialog, Group, Headline, Page, RadioChips, Type } from '../../components/ui'
import { LANGUAGE_NAMES } from '../../i18n'
import { LANGUAGES, THEMES } from '../../storage/records'
import { deleteEverything } from '../../stores/lifecycle'
import { useSettingsStore } from '../../stores/settingsStore'
import { AiSettings } from './ai/AiSettings'
import { SaveWarning } from './SaveWarning'
import { TextSize } from './TextSize'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const { language, theme, update } = useSettingsStore()
  const [deleting, setDeleting] = useState(false)
  return (
    <Page>
      <Headline caption={t('settings.caption')} title={t('tabs.Settings')} />
      <SaveWarning />
      <AiSettings />
      <Group title={t('settings.language')}>
        <RadioChips<typeof language>
          label={t('settings.language')}
          options={[
            { value: 'system', label: t('settings.followSystem') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onChange={(value) => update({ language: value })}
        />
      </Group>
      <Group title={t('settings.theme')}>
        <RadioChips
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => update({ theme: value })}
        />
      </Group>
      <TextSize />
      <Group title={t('settings.data')}>
        <Type variant="small" color="secondary">
          {t('settings.dataText')}
        </Type>
        <Button kind="danger" icon="trash-outline" label={t('settings.deleteAll')} onPress={() => setDeleting(true)} />
      </Group>
      {deleting && (
        <ConfirmDialog
          title={t('settings.deleteAllTitle')}
          text={t('settings.deleteAllText')}
          onConfirm={deleteEverything}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  )
}
