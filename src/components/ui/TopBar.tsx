import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '../../theme'
import { IconButton } from './IconButton'
import { Type } from './Type'

interface Props {
  title: string
  subtitle?: string
  children?: ReactNode
}

/** Back, the screen's name, and its icon buttons, clear of the status bar. */
export function TopBar({ title, subtitle, children }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top + SPACE.sm }]}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        <Type variant="strong" numberOfLines={1} maxScale={1.3}>
          {title}
        </Type>
        {subtitle ? (
          <Type variant="label" color="secondary" numberOfLines={1} maxScale={1.3}>
            {subtitle}
          </Type>
        ) : null}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  title: { flex: 1, marginLeft: SPACE.xs },
})
