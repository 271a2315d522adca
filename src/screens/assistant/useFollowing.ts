import { useIsFocused } from '@react-navigation/native'
import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react'
import { Platform, type ScrollView, type ScrollViewProps } from 'react-native'
import { followsAfter, nearsTop, type Position } from './scrollModel'

const IS_WEB = Platform.OS === 'web'

interface Following {
  following: boolean
  /** False until the list has first been moved to its end. */
  placed: boolean
  jumpDown(): void
  /** Call it from a layout effect when the content has changed. A browser then follows in the same frame. */
  keepUp(): void
  scrollProps: ScrollViewProps
}

/** Keeps a list at its end while the reader is there. `loadEarlier` returns whether it had anything to add. */
export function useFollowing(list: RefObject<ScrollView | null>, loadEarlier: () => boolean): Following {
  const [following, setFollowing] = useState(true)
  const [placed, setPlaced] = useState(IS_WEB)
  const live = useRef({ following: true, held: false, content: 0, viewport: 0 })
  const position = useRef<Position>({ offset: 0, content: 0, viewport: 0 })

  function follow(value: boolean) {
    live.current.following = value
    setFollowing(value)
  }

  function settle(change: Partial<typeof live.current>) {
    const { following, held, content, viewport } = Object.assign(live.current, change)
    // A browser reports no size for a screen that another one covers.
    if (!following || held || content === 0 || viewport === 0) return
    list.current?.scrollToEnd({ animated: false })
    if (content <= viewport) loadEarlier()
    setPlaced(true)
  }

  const keepUp = useCallback(() => {
    if (IS_WEB && live.current.following) list.current?.scrollToEnd({ animated: false })
  }, [list])

  // A chat that was drawn out of sight could not be scrolled there.
  const focused = useIsFocused()
  const onShown = useEffectEvent(() => (IS_WEB ? keepUp() : settle({})))
  useLayoutEffect(() => {
    if (focused) onShown()
  }, [focused])

  return {
    following,
    placed,
    keepUp,
    jumpDown() {
      follow(true)
      settle({ held: false })
    },
    scrollProps: {
      scrollEventThrottle: 1,
      onLayout: ({ nativeEvent }) => settle({ viewport: nativeEvent.layout.height }),
      onContentSizeChange: (_, content) => settle({ content }),
      onScrollBeginDrag: () => settle({ held: true }),
      onScrollEndDrag: () => void (live.current.held = false),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const now = { offset: contentOffset.y, content: contentSize.height, viewport: layoutMeasurement.height }
        if (now.viewport === 0) return
        follow(followsAfter(live.current.following, position.current, now))
        position.current = now
        if (!nearsTop(now) || !loadEarlier()) return
        // A browser keeps the reader's place when rows are added above, but not from the very top.
        if (IS_WEB && now.offset < 1) list.current?.scrollTo({ y: 1, animated: false })
      },
    },
  }
}
