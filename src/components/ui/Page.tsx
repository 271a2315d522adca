import type { ReactElement, ReactNode, Ref } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useContentPadding } from '../../hooks/useContentPadding'
import { SPACE, usePalette } from '../../theme'
import { TopBar } from './TopBar'

interface Props {
  /** Given on a stacked screen, which gets a bar with Back. A tab has none. */
  title?: string
  children: ReactNode
}

interface FrameProps extends Props {
  subtitle?: string
  /** Icon buttons for the bar. */
  actions?: ReactNode
}

/** The ground of a screen: clear of the status bar and the keyboard. */
export function Frame({ title, subtitle, actions, children }: FrameProps): ReactElement {
  const { top } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: usePalette().canvas }]}>
      {title === undefined ? (
        <View style={{ height: top }} />
      ) : (
        <TopBar title={title} subtitle={subtitle}>
          {actions}
        </TopBar>
      )}
      {children}
    </KeyboardAvoidingView>
  )
}

/** A screen that scrolls, with its children a section apart. */
export function Page({ title, children, ref }: Props & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <Frame title={title}>
      <ScrollView
        ref={ref}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, useContentPadding()]}
      >
        {children}
      </ScrollView>
    </Frame>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { gap: SPACE.section } })
