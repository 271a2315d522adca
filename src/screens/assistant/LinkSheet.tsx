import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { Banner, Button, Sheet, Type } from '../../components/ui'
import { Verbatim } from './Verbatim'

/** Shows where a link in a reply really leads, before it opens. */
export function LinkSheet({ url, onClose }: { url: string; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const [failed, setFailed] = useState(false)
  const open = (): Promise<void> => Linking.openURL(url).then(onClose, () => setFailed(true))
  return (
    <Sheet
      title={t('assistant.link.title')}
      onClose={onClose}
      footer={
        <>
          <Button icon="open-outline" label={t('assistant.link.open')} onPress={open} />
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Verbatim text={url} />
      <Type color="secondary">{t('assistant.link.text')}</Type>
      {failed && <Banner tone="red" text={t('assistant.link.failed')} />}
    </Sheet>
  )
}
