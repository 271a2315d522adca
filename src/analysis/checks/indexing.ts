import { crawlersAmong } from '../crawlers'
import { check, green, orange, red } from './check'
import { listing } from './measured'
import { byFinding, FINDING_MESSAGES } from './rules'

export const indexing = [
  check('robotsReachable', 1, FINDING_MESSAGES, ({ robots }) => byFinding(robots)),

  check(
    'robotsAllows',
    3,
    ['ok', 'trainingBlocked', 'noFile', 'closedFile', 'aiBlocked', 'searchBlocked', 'unknown'],
    ({ robots: { state, status, blocked } }) => {
      if (status === 401 || status === 403) return green('closedFile')
      if (state === 'unreachable' || state === 'refused') return orange('unknown')
      if (state !== 'found') return green('noFile')

      const search = crawlersAmong(blocked, 'search')
      const hidden = [...search, ...crawlersAmong(blocked, 'aiSearch')]
      const training = crawlersAmong(blocked, 'training').join(', ')
      const measured = { ...listing(hidden), ...(training !== '' && { training }) }
      if (search.length > 0) return red('searchBlocked', measured)
      if (hidden.length > 0) return orange('aiBlocked', measured)
      return green(training === '' ? 'ok' : 'trainingBlocked', measured)
    },
  ),

  check('sitemap', 2, FINDING_MESSAGES, ({ sitemap }) => byFinding(sitemap)),

  check('favicon', 1, FINDING_MESSAGES, ({ favicon }) => byFinding(favicon)),
]
