import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_QUESTION_LENGTH } from '../../assistant/limits'
import { IconButton, MAX_SYSTEM_SCALE, Type } from '../../components/ui'
import { chats, useChat } from '../../stores/chatStore'
import { fontOf, RADIUS, SIZE, SPACE, usePalette, useScheme, useTextScale } from '../../theme'
import { sendsOnKey } from './assistantModel'
import { useKeyboardShown } from './keyboard'

/** After a press the button rests this long, or the second half of a double tap on Send would land on Stop. */
const DOUBLE_TAP_MS = 350
/** The share of the window that the field may grow to, which leaves the chat in view above a keyboard. */
const TALLEST = 0.18
const IS_WEB = Platform.OS === 'web'

export function Composer({ analysisId, canAsk }: { analysisId: string; canAsk: boolean }): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const { fontFamily, fontSize } = fontOf('body', useTextScale())
  const maxHeight = useWindowDimensions().height * TALLEST
  const { bottom } = useSafeAreaInsets()
  const paddingBottom = useKeyboardShown() ? SPACE.sm : Math.max(bottom, SPACE.md)
  const draft = useChat(analysisId, (chat) => chat.draft)
  const replying = useChat(analysisId, (chat) => chat.replying)
  const [focused, setFocused] = useState(false)
  const [resting, setResting] = useState(false)

  useEffect(() => {
    if (!resting) return
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [resting])

  const { length } = draft.trim()
  const tooLong = length > MAX_QUESTION_LENGTH

  function press() {
    setResting(true)
    if (replying) chats.stop(analysisId)
    else if (chats.send(analysisId) === 'sent' && !IS_WEB) Keyboard.dismiss()
  }

  // On the phones Return breaks the line, and only the button sends.
  const sendOnEnter: TextInputProps['onKeyPress'] = (event) => {
    if (!sendsOnKey(event.nativeEvent)) return
    event.preventDefault()
    chats.send(analysisId)
  }

  const borderColor = tooLong ? palette.red : focused ? palette.accent : palette.border
  return (
    <View style={[styles.composer, { paddingBottom }]}>
      {tooLong && (
        <Type variant="small" color="red" role="alert">
          {t('assistant.composer.tooLong', { length, limit: MAX_QUESTION_LENGTH })}
        </Type>
      )}
      <View style={[styles.box, { borderColor, backgroundColor: palette.raised }]}>
        <TextInput
          multiline
          aria-label={t('assistant.composer.label')}
          placeholder={t('assistant.composer.placeholder')}
          placeholderTextColor={palette.secondary}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
          value={draft}
          onChangeText={(text) => chats.setDraft(analysisId, text)}
          onKeyPress={IS_WEB ? sendOnEnter : undefined}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { fontFamily, fontSize, maxHeight, color: palette.text }]}
        />
        <IconButton
          kind="main"
          icon={replying ? 'stop' : 'arrow-up'}
          label={t(replying ? 'assistant.composer.stop' : 'assistant.composer.send')}
          disabled={resting || (!replying && (!canAsk || length === 0 || tooLong))}
          onPress={press}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  composer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    padding: 5,
    paddingLeft: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  input: {
    flex: 1,
    alignSelf: 'center',
    minWidth: 0,
    minHeight: SIZE.touch,
    paddingHorizontal: 0,
    // iOS ignores `paddingVertical` in a field of several lines.
    paddingTop: 11,
    paddingBottom: 11,
    outlineStyle: 'solid',
    outlineWidth: 0,
    // The phones grow a field with its text; a browser must be told to.
    ...(IS_WEB && { fieldSizing: 'content' }),
  },
})
