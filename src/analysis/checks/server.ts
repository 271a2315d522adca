import { check, green, orange, red } from './check'
import { listing } from './measured'

/** Of a repeated header, browsers heed the first. */
function firstValue(header: string | undefined): string {
  return header?.split(',', 1)[0]?.trim().toLowerCase() ?? ''
}

export const server = [
  check('statusCode', 3, ['ok', 'unusual', 'error'], ({ status }) => {
    if (status === 200) return green('ok', { status })
    return status > 200 && status < 300 ? orange('unusual', { status }) : red('error', { status })
  }),

  check('httpVersion', 1, ['ok', 'offered', 'old', 'unknown'], ({ httpVersion, headers }) => {
    const version = /\d(?:\.\d)?/.exec(httpVersion ?? '')?.[0]
    if (version) return Number(version) >= 2 ? green('ok', { version }) : red('old', { version })
    const offer = ['3', '2'].find((major) =>
      new RegExp(`(?:^|,)\\s*h${major}(?:-\\w+)?=`).test(headers['alt-svc'] ?? ''),
    )
    return offer ? green('offered', { version: offer }) : orange('unknown')
  }),

  check('https', 3, ['ok', 'missing'], ({ url }) => (url.startsWith('https:') ? green('ok') : red('missing'))),

  check('redirects', 2, ['ok', 'many'], ({ redirects }) => {
    const count = redirects.length
    return count <= 1 ? green('ok', { count }) : (count === 2 ? orange : red)('many', { count, ...listing(redirects) })
  }),

  check('hsts', 1, ['ok', 'off', 'noHttps', 'missing'], ({ url, headers }) => {
    if (!url.startsWith('https:')) return red('noHttps')
    const policy = firstValue(headers['strict-transport-security'])
    if (policy === '') return red('missing')
    const maxAge = Number(/(?:^|;)\s*max-age\s*=\s*"?(\d{1,15})/.exec(policy)?.[1])
    return maxAge > 0 ? green('ok', { maxAge }) : red('off')
  }),

  check('csp', 1, ['header', 'meta', 'reportOnly', 'missing'], ({ headers, page }) => {
    if (headers['content-security-policy']?.trim()) return green('header')
    if (page.hasMetaCsp) return green('meta')
    return headers['content-security-policy-report-only']?.trim() ? orange('reportOnly') : red('missing')
  }),

  check('contentTypeOptions', 1, ['ok', 'missing'], ({ headers }) =>
    firstValue(headers['x-content-type-options']) === 'nosniff' ? green('ok') : red('missing'),
  ),
]
