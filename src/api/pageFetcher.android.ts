import { fetch } from 'expo/fetch'
import type { PageFetcher } from '../analysis/gather/fetcher'
import { probeEncoding } from './encodingProbe'
import { fetcherOver } from './fetcherOver'

export const pageFetcher: PageFetcher = { ...fetcherOver(fetch), probeEncoding }
