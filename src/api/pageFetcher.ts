import { fetch } from 'expo/fetch'
import type { PageFetcher } from '../analysis/gather/fetcher'
import { fetcherOver } from './fetcherOver'

export const pageFetcher: PageFetcher = fetcherOver(fetch)
