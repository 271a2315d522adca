import NetInfo from '@react-native-community/netinfo'

export function watchConnection(onChange: (online: boolean) => void): void {
  // By default netinfo pings Google. Without the ping, only `isConnected === false` can be trusted.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false))
}
