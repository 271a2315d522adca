import type { ReactElement, ReactNode } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PaletteContext, PALETTES, RADIUS, SIZE, SPACE, useScheme } from '../../theme'
import { Type } from './Type'

interface Props {
  title: string
  onClose(): void
  /** Scrolls when it is long. */
  children: ReactNode
  /** Buttons that stay in view. One of them must close the sheet. */
  footer: ReactNode
}

/** A dialog at the bottom of the screen. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  const palette = PALETTES[useScheme()]
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <PaletteContext value={palette}>
        <View style={[styles.stage, { backgroundColor: palette.scrim, paddingTop: insets.top + SIZE.touch }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.sheet, { backgroundColor: palette.sheet, paddingBottom: insets.bottom + SPACE.screen }]}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
              <Type variant="heading" role="heading">
                {title}
              </Type>
              {children}
            </ScrollView>
            <View style={styles.footer}>{footer}</View>
          </View>
        </View>
      </PaletteContext>
    </Modal>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.preview,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACE.md, padding: SPACE.screen, paddingTop: SPACE.section },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.screen, paddingTop: SPACE.sm },
})
