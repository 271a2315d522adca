import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParams = {
  Analyze: undefined
  History: undefined
  Showcase: undefined
  Settings: undefined
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>
  Result: { analysisId: string }
  Check: { analysisId: string; checkKey: string }
  Timeline: { normalizedUrl: string }
  Compare: { olderId: string; newerId: string }
  /** With `checkKey`, it asks about that check. */
  Assistant: { analysisId: string; checkKey?: string }
  /** The AI part of Settings over the chat, so that Back returns to it. */
  AiSettings: undefined
}

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns our routes
    interface RootParamList extends StackParams {}
  }
}
