import { ORIGIN, redirect, table } from '../../../tests/support/cannedSite'
import { checkCases } from '../../../tests/support/checkCases'

const header = (name) => (value) => ({ headers: { [name]: value } })
const altSvc = header('alt-svc')
const hsts = header('strict-transport-security')
const options = header('x-content-type-options')
const NO_POLICY = { 'content-security-policy': undefined }
const PLAIN = { url: 'http://shop.example/' }
const hops = (count) => ({
  input: `${ORIGIN}/0`,
  files: table(count, (n) => [`/${n}`, redirect(n + 1 < count ? `/${n + 1}` : '/')]),
})

checkCases('server', {
  statusCode: [
    ['200', {}, 'green ok', { status: 200 }],
    ['203', { page: { status: 203 } }, 'orange unusual'],
    ['302 to nowhere', { page: { status: 302 } }, 'red error'],
    ['404', { page: { status: 404 } }, 'red error', { status: 404 }],
  ],
  httpVersion: [
    ['reported as 2', { page: { httpVersion: '2' } }, 'green ok', { version: '2' }],
    ['reported as 1.1, whatever is offered', { page: { httpVersion: '1.1' } }, 'red old'],
    ['h3 offered', altSvc('quic=":443", h3-29=":443"'), 'green offered', { version: '3' }],
    ['h2 offered', altSvc('h2=":443"'), 'green offered', { version: '2' }],
    ['nothing offered', altSvc('clear'), 'orange unknown'],
  ],
  https: [
    ['https', {}, 'green ok'],
    ['redirected to https', { input: PLAIN.url, files: { [PLAIN.url]: redirect(ORIGIN) } }, 'green ok'],
    ['http', PLAIN, 'red missing'],
  ],
  redirects: [
    ['a typed slash', { url: `${ORIGIN}/blog/`, files: { '/blog': redirect('/blog/') } }, 'green ok', { count: 0 }],
    ['1', hops(1), 'green ok', { count: 1 }],
    ['2', hops(2), 'orange many'],
    ['3', hops(3), 'red many'],
    ['5', hops(5), 'red many', { count: 5 }],
  ],
  hsts: [
    ['one second', hsts('includeSubDomains; Max-Age="1"'), 'green ok', { maxAge: 1 }],
    ['zero', hsts('max-age=0'), 'red off'],
    ['zero in the first of two', hsts('max-age=0, max-age=600'), 'red off'],
    ['over http', PLAIN, 'red noHttps'],
    ['none', hsts(undefined), 'red missing'],
  ],
  csp: [
    ['header', {}, 'green header'],
    [
      'meta',
      { headers: NO_POLICY, head: '<meta http-equiv="Content-Security-Policy" content="img-src *">' },
      'green meta',
    ],
    [
      'report-only',
      { headers: { ...NO_POLICY, 'content-security-policy-report-only': 'img-src *' } },
      'orange reportOnly',
    ],
    ['none', { headers: NO_POLICY }, 'red missing'],
  ],
  contentTypeOptions: [
    ['sent twice', options('NoSniff, nosniff'), 'green ok'],
    ['another value', options('sniff'), 'red missing'],
    ['none', options(undefined), 'red missing'],
  ],
})
