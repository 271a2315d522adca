import { setStringAsync } from 'expo-clipboard'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { Icon, Touch, Type } from '../../components/ui'
import { SPACE } from '../../theme'

const SHOWN_MS = 2_000

const LOOKS = {
  idle: { icon: 'copy-outline', color: 'secondary' },
  copied: { icon: 'checkmark', color: 'green' },
  copyFailed: { icon: 'alert-circle-outline', color: 'red' },
} as const

/** Copies a text, and says for a moment whether that worked. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation()
  const [state, setState] = useState<keyof typeof LOOKS>('idle')
  useEffect(() => {
    if (state === 'idle') return
    AccessibilityInfo.announceForAccessibility(t(`assistant.reply.${state}`))
    const timer = setTimeout(() => setState('idle'), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [state, t])

  const copy = async (): Promise<void> => {
    setState((await setStringAsync(text).catch(() => false)) ? 'copied' : 'copyFailed')
  }
  const { icon, color } = LOOKS[state]
  return (
    <Touch label={label} onPress={copy} style={styles.button}>
      <Icon name={icon} color={color} />
      {state !== 'idle' && (
        <Type variant="label" color={color}>
          {t(`assistant.reply.${state}`)}
        </Type>
      )}
    </Touch>
  )
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.md },
})
