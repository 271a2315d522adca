import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from './Banner'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Type } from './Type'

interface Props {
  title: string
  text: string
  /** Deletes something. If it rejects, the dialog stays open and says so. */
  onConfirm(): Promise<void>
  /** Called after the dialog has closed on a success. */
  onDone?(): void
  onClose(): void
}

export function ConfirmDialog({ title, text, onConfirm, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const [state, setState] = useState<'asking' | 'busy' | 'failed'>('asking')
  const confirm = (): void => {
    setState('busy')
    onConfirm().then(
      () => {
        onClose()
        onDone?.()
      },
      () => setState('failed'),
    )
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.confirm')} busy={state === 'busy'} disabled={state === 'busy'} onPress={confirm} />
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Type color="secondary">{text}</Type>
      {state === 'failed' && <Banner tone="red" text={t('common.deleteFailed')} />}
    </Sheet>
  )
}
