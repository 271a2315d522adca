import ipaddr from 'ipaddr.js'
import { hostnameOf } from '../url'

const LOCAL_RANGES = new Set([
  'unspecified',
  'broadcast',
  'multicast',
  'loopback',
  'private',
  'linkLocal',
  'uniqueLocal',
  'carrierGradeNat',
])

function bareHost(url: string): string {
  return hostnameOf(url).replace(/^\[|\]$|\.+$/g, '')
}

/** Android's fetch answers this host from the device's own files. */
export function namesDeviceFiles(url: string): boolean {
  return bareHost(url) === 'filesystem.local'
}

/** Whether the address itself names this device or its network. What a name resolves to can't be seen from here. */
export function isLocalAddress(url: string): boolean {
  const host = bareHost(url)
  if (/\d$|:|0x/.test(host) && ipaddr.isValid(host)) return LOCAL_RANGES.has(ipaddr.process(host).range())
  return !host.includes('.') || host.endsWith('.local') || host.endsWith('.localhost')
}

/** Whether a link or redirect at `from` may be followed to `to`. */
export function mayFollow(from: string, to: string): boolean {
  return !isLocalAddress(to) || (isLocalAddress(from) && !namesDeviceFiles(to))
}
