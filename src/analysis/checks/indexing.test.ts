import { gzipSync } from 'node:zlib'

import { image, many, ORIGIN, redirect, SHELL } from '../../../tests/support/cannedSite'
import { checkCases } from '../../../tests/support/checkCases'

const at = (path) => (answer) => ({ files: { [path]: typeof answer === 'string' ? { body: answer } : answer } })
const robots = at('/robots.txt')
const sitemap = at('/sitemap.xml')
const favicon = at('/favicon.ico')
const onPath = (path, rules) => ({ url: ORIGIN + path, ...robots(rules) })
const INDEX = '<sitemapindex xmlns="x">'
const OPEN_TO_SEARCH = 'User-agent: Googlebot\nUser-agent: bingbot\nAllow: /\n'

const failures = (serve) => [
  ['404', serve({ status: 404 }), 'red missing', { status: 404 }],
  ["the app's shell", serve(SHELL), 'red invalid'],
  ['an unlabelled page', serve('\n<!-- x -->\n<HTML><body>Not found'), 'red invalid'],
  ['a redirect to the home page', serve(redirect('/')), 'red invalid'],
  ...[401, 403, 429].map((status) => [`${status}`, serve({ status }), 'red refused', { status }]),
  ['a challenge', serve({ status: 202, headers: { 'x-amzn-waf-action': 'challenge' } }), 'red refused'],
  ['503', serve({ status: 503 }), 'red unreachable'],
  ['no connection', serve({ error: 'network' }), 'red unreachable'],
]

checkCases('indexing', {
  robotsReachable: [
    ['empty', robots(''), 'green found', { url: `${ORIGIN}/robots.txt` }],
    ['labelled as HTML', robots({ ...SHELL, body: 'User-agent: *\nDisallow:' }), 'green found'],
    ...failures(robots),
  ],
  robotsAllows: [
    ['open', {}, 'green ok'],
    ['another path', onPath('/b', 'User-agent: *\nDisallow: /a'), 'green ok'],
    ['a longer Allow', onPath('/a/b', 'User-agent: *\nDisallow: /a\nAllow: /a/b'), 'green ok'],
    [
      'a group whose rules miss',
      robots('User-agent: *\nDisallow: /a\nUser-agent: GPTBot\nDisallow: /b\nUser-agent: x\nDisallow: /'),
      'green ok',
    ],
    ['Googlebot-Image', robots('User-agent: Googlebot-Image\nDisallow: /'), 'green ok'],
    ['GPTBot', robots('User-agent: GPTBot\nDisallow: /'), 'green trainingBlocked', { training: 'GPTBot' }],
    ['no file', robots({ status: 404 }), 'green noFile'],
    ["the app's shell", robots(SHELL), 'green noFile'],
    ['403', robots({ status: 403 }), 'green closedFile'],
    ['429', robots({ status: 429 }), 'orange unknown'],
    ['500', robots({ status: 500 }), 'orange unknown'],
    ['no connection', robots({ error: 'network' }), 'orange unknown'],
    [
      'OAI-SearchBot',
      robots('User-agent: OAI-SearchBot\nDisallow: /'),
      'orange aiBlocked',
      { offenders: ['OAI-SearchBot'] },
    ],
    [
      'all but search engines, with Applebot following Googlebot',
      robots(`${OPEN_TO_SEARCH}User-agent: *\nDisallow: /`),
      'orange aiBlocked',
      { offenders: ['OAI-SearchBot', 'Claude-SearchBot', 'PerplexityBot'] },
    ],
    [
      'Googlebot has a group of its own',
      onPath('/a', 'User-agent: *\nDisallow: /a\nUser-agent: Googlebot\nDisallow: /b'),
      'red searchBlocked',
      { offenders: ['bingbot', 'OAI-SearchBot', 'Claude-SearchBot', 'PerplexityBot'] },
    ],
    ['a byte order mark', robots('\ufeffUser-agent: *\nDisallow: /'), 'red searchBlocked', { offenderCount: 6 }],
    ['labelled as HTML', robots({ ...SHELL, body: 'User-agent: *\rDisallow: /' }), 'red searchBlocked'],
    ['a wildcard on the query', onPath('/a?s=1', 'user-agent: * # all\ndisallow: /*?s='), 'red searchBlocked'],
    ['an escaped path', onPath('/caf%C3%A9', 'User-agent: *\nDisallow: /café'), 'red searchBlocked'],
    [
      'thousands of agents and rules',
      robots(`${many(9000, () => 'User-agent: bingbot\n')}${many(9000, (n) => `Disallow: /*${n}\n`)}Disallow: /\n`),
      'red searchBlocked',
      { offenders: ['bingbot'] },
    ],
    ['a rule cut at the size limit', robots(`User-agent: *\n#${'x'.repeat(512_000 - 27)}\nDisallow: /a\n`), 'green ok'],
  ],
  sitemap: [
    ['at the usual address', {}, 'green found', { url: `${ORIGIN}/sitemap.xml` }],
    [
      'an index after a stylesheet',
      sitemap(`\ufeff<?xml version="1.0"?><?xml-stylesheet href="a"?><!-- b -->${INDEX}`),
      'green found',
    ],
    ['labelled as HTML', sitemap({ ...SHELL, body: INDEX }), 'green found'],
    ['gzip', sitemap({ body: gzipSync(INDEX) }), 'green found'],
    ['UTF-16', sitemap({ body: Buffer.from(`\ufeff${INDEX}`, 'utf16le') }), 'green found'],
    ['a feed', sitemap('<rss version="2.0">'), 'green found'],
    ['text', sitemap(`${ORIGIN}/a\n${ORIGIN}/b`), 'green found'],
    [
      'the second in robots.txt',
      {
        files: {
          '/robots.txt': { body: 'Sitemap: /gone.xml\nsitemap: https://cdn.example/s.xml' },
          'https://cdn.example/s.xml': { body: INDEX },
        },
      },
      'green found',
      { url: 'https://cdn.example/s.xml' },
    ],
    ['a dead one in robots.txt, and the usual one', robots('Sitemap: /gone.xml'), 'green found'],
    ['other XML', sitemap('<Error><Code>NoSuchKey</Code></Error>'), 'red invalid'],
    ['empty', sitemap(''), 'red invalid'],
    ...failures(sitemap),
  ],
  favicon: [
    ['at the usual address', {}, 'green found'],
    [
      'declared',
      { head: '<link rel="shortcut icon" href="i.png">', files: { '/i.png': image(99) } },
      'green found',
      { url: `${ORIGIN}/i.png` },
    ],
    ['a dead one, and the usual one', { head: '<link rel="icon" href="gone.png">' }, 'green found'],
    [
      'embedded',
      { head: '<link rel="icon" href="data:image/png;base64,AAAA">' },
      'green found',
      { url: 'data:image/png' },
    ],
    ['embedded and empty', { head: '<link rel="icon" href="data:,">', ...favicon({ status: 404 }) }, 'red missing'],
    ['empty', favicon(''), 'red invalid'],
    ...failures(favicon),
  ],
})
