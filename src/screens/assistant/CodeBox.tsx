import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Type } from '../../components/ui'
import { RADIUS, SPACE, usePalette } from '../../theme'
import { CopyButton } from './CopyButton'

/** Code in its own box, which scrolls sideways. */
export function CodeBox({ label, code }: { label?: string; code: string }): ReactElement {
  const { t } = useTranslation()
  const { border, raised, rule } = usePalette()
  return (
    <View style={[styles.box, { borderColor: border, backgroundColor: raised }]}>
      <View style={[styles.bar, { borderColor: rule }]}>
        <Type variant="caption" color="secondary" numberOfLines={1} style={styles.label}>
          {label || t('assistant.reply.code')}
        </Type>
        <CopyButton label={t('assistant.reply.copyCode')} text={code} />
      </View>
      <ScrollView horizontal tabIndex={0} style={styles.scroller} contentContainerStyle={styles.code}>
        <Type variant="code" selectable>
          {code}
        </Type>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.sm, overflow: 'hidden' },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md, borderBottomWidth: 1 },
  label: { flex: 1 },
  scroller: { flexGrow: 0 },
  code: { padding: SPACE.md },
})
