import { filler, many, ORIGIN, redirect } from '../../../tests/support/cannedSite'
import { checkCases } from '../../../tests/support/checkCases'

const only = (text) => ({ h1: '', text })
const links = (...hrefs) => ({ nav: hrefs.map((href) => `<a href="${href}">Link</a>`).join('') })
const linkTo = (answer) => ({ files: { '/about': answer } })
const headThenGet = (head, get) => linkTo(({ method }) => (method === 'HEAD' ? head : get))
const NO_PHRASE = { text: `<p>${filler(50)}</p>` }
const STORM = '<p>Un orage arrive. Cet orage est fort. Quel orage !</p>'

const keyPhrase = (part, holding) => [
  ['holds it', {}, 'green ok', { phrase: 'sourdough bread' }],
  ['after an elision', { text: STORM, [part]: holding('L’orage') }, 'green ok', { phrase: 'orage' }],
  ['with other case and accents', { text: STORM, [part]: holding('ORÂGE') }, 'green ok'],
  ['inside another word', { text: STORM, [part]: holding('Storage') }, 'orange absent'],
  ['no phrase', NO_PHRASE, 'orange unknown'],
  ['no element', { [part]: '' }, 'red missing'],
]

checkCases('content', {
  singleH1: [
    ['one', {}, 'green ok', { count: 1 }],
    ['two', { body: '<h1>Rye</h1>' }, 'orange several', { offenders: ['Sourdough bread', 'Rye'] }],
    ['none', { h1: '' }, 'red missing', { count: 0 }],
  ],
  headingOrder: [
    ['down by one and up by two', { body: '<h2>a</h2><h3>b</h3><h4>c</h4><h2>d</h2>' }, 'green ok'],
    ['down by two', { body: '<h3>Rye</h3>' }, 'orange skipped', { offenders: ['H1 → H3: Rye'] }],
    ['none', { h1: '' }, 'orange noHeadings'],
  ],
  headingParagraphs: [
    ['text under a subheading', { body: '<h2>a</h2><h3>b</h3><p>Some text.</p>' }, 'green ok', { total: 3 }],
    ['links as headings', { body: many(3, () => '<h2><a href="/about">Post</a></h2>') }, 'green ok'],
    ['only in the navigation', { h1: '', nav: '<nav><h2>Menu</h2></nav>' }, 'green none'],
    ['one bare', { body: '<h2>Rye</h2>' }, 'orange some', { offenders: ['H2: Rye'] }],
    ['three bare', { body: many(3, () => '<h2>Rye</h2>') }, 'red some'],
    ['none', { h1: '' }, 'orange noHeadings'],
  ],
  keyPhraseInTitle: keyPhrase('title', (text) => `<title>${text}</title>`),
  keyPhraseInH1: keyPhrase('h1', (text) => `<h1>${text}</h1>`),
  keyPhraseInDescription: keyPhrase('description', (text) => `<meta name="description" content="${text}">`),
  wordCount: [
    ['300', only(filler(300)), 'green ok', { words: 300 }],
    ['299', only(filler(299)), 'orange few'],
    ['100', only(filler(100)), 'orange few'],
    ['99', only(filler(99)), 'red few', { words: 99 }],
    ['1,000 Japanese characters', only('今日は良い天気です。'.repeat(100)), 'green ok'],
    ['two paragraphs', only('<p>a</p><p>b</p>'), 'red few', { words: 2 }],
    ['a partly bold word', only('<b>a</b>b'), 'red few', { words: 1 }],
    ['a style in the body', only('<style>p { color: red }</style>'), 'red few', { words: 0 }],
  ],
  internalLinks: [
    ['one, twice', links('/about', 'about#team'), 'green ok', { count: 1 }],
    ['with www', links('http://www.shop.example/a'), 'green ok'],
    [
      'to itself and elsewhere',
      links('/', '#top', '', 'https://blog.shop.example/', 'https://other.example/'),
      'red missing',
    ],
  ],
  brokenLinks: [
    [
      'nothing to request',
      links(
        '/cdn-cgi/l/email-protection#ab',
        'mailto:a@b.example',
        'tel:1',
        'JavaScript:void(0)',
        '#a',
        '/',
        'file:///a',
      ),
      'green none',
    ],
    ['working', {}, 'green ok', { total: 1 }],
    ['404 to HEAD only', headThenGet({ status: 404 }, {}), 'green ok'],
    ['a dropped HEAD', headThenGet({ error: 'network' }, {}), 'green ok'],
    ['a HEAD redirected to an error', headThenGet(redirect('/error'), {}), 'green ok'],
    [
      '51 links',
      { nav: many(51, (n) => `<a href="/${n}">a</a>`), otherwise: {} },
      'green ok',
      { checked: 50, found: 51 },
    ],
    ...[401, 403, 405, 429, 999].map((status) => [
      `${status}`,
      linkTo({ status }),
      'green unverified',
      { offenders: [`${ORIGIN}/about`] },
    ]),
    ['a challenge', linkTo({ status: 503, headers: { 'cf-mitigated': 'challenge' } }), 'green unverified'],
    ['a private address', links('http://192.168.1.1/'), 'green unverified'],
    ...[502, 503, 504].map((status) => [`${status}`, linkTo({ status }), 'orange silent']),
    ['no connection', linkTo({ error: 'network' }), 'orange silent'],
    ...[404, 410, 500].map((status) => [`${status}`, linkTo({ status }), 'red broken', { broken: 1 }]),
    ['a loop', linkTo(redirect('/about')), 'red broken'],
    [
      'time runs out',
      { nav: many(50, (n) => `<a href="/${n}">a</a>`), otherwise: { delayMs: 9000 } },
      'orange unknown',
      { found: 50 },
    ],
  ],
  imageAlt: [
    [
      'one file, repeated',
      { body: many(7, () => '<img src="a.png">') },
      'red some',
      { failing: 7, offenders: ['a.png'], offenderCount: 1 },
    ],
    ['a tracker', { body: '<img src="t.gif" width="1" height="1">' }, 'green none'],
    [
      'an empty alt',
      { body: '<img src="a.png" alt=""><img src="b.png" alt="Rye">' },
      'green ok',
      { empty: 1, total: 2 },
    ],
    [
      'one without',
      { body: '<img src="data:image/png;base64,AAAA">' },
      'orange some',
      { offenders: ['data:image/png'] },
    ],
    [
      'seven without',
      { body: many(7, (n) => `<img src="${n}">`) },
      'red some',
      { offenders: [...'01234'], offenderCount: 7 },
    ],
  ],
})
