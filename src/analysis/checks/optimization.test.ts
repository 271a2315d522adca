import { image, many, ORIGIN, SHELL, table } from '../../../tests/support/cannedSite'
import { checkCases } from '../../../tests/support/checkCases'

const KB = 1024
const TAGS = {
  css: (n) => `<link rel="stylesheet" href="/${n}.css">`,
  js: (n) => `<script src="/${n}.js"></script>`,
  jpeg: (n) => `<img src="/${n}.jpeg">`,
}
const serving = (kind, ...answers) => ({
  body: many(answers.length, TAGS[kind]),
  files: table(answers.length, (n) => [`/${n}.${kind}`, answers[n]]),
})
const TIGHT = { body: 'a{b:c}'.repeat(200) }
const LOOSE = { body: 'a {\n  b: c\n}\n'.repeat(200) }
const GONE = { status: 404 }

const counts = (kind, limit) => [
  ['at the limit', { body: many(limit, TAGS[kind]) }, 'green ok', { count: limit }],
  ['one named twice', { body: many(limit, TAGS[kind]) + TAGS[kind](0).replace('"/', `"${ORIGIN}/`) }, 'green ok'],
  ['one more', { body: many(limit + 1, TAGS[kind]) }, 'orange many'],
  ['twice the limit', { body: many(2 * limit, TAGS[kind]) }, 'orange many'],
  ['beyond that', { body: many(2 * limit + 1, TAGS[kind]) }, 'red many', { count: 2 * limit + 1 }],
]

const minification = (kind) => [
  ['no files', {}, 'green none'],
  ['60 bytes', serving(kind, { body: LOOSE.body.slice(0, 60) }), 'green none'],
  ['just under 1 KB', serving(kind, { body: LOOSE.body.slice(0, KB - 1) }), 'green none'],
  ['1 KB', serving(kind, { body: LOOSE.body.slice(0, KB) }), 'orange some', { offenders: [`${ORIGIN}/0.${kind}`] }],
  ['minified', serving(kind, TIGHT), 'green ok', { total: 1 }],
  ['2 of 2', serving(kind, LOOSE, LOOSE), 'orange some'],
  ['3 of 6', serving(kind, LOOSE, LOOSE, LOOSE, TIGHT, TIGHT, TIGHT), 'red some', { failing: 3, total: 6 }],
  [
    '3 of 7, with 4 unknown',
    serving(kind, LOOSE, LOOSE, LOOSE, GONE, GONE, GONE, GONE),
    'orange some',
    { checked: 3, found: 7 },
  ],
  ['one missing', serving(kind, TIGHT, GONE), 'orange unknown', { unread: 1, offenders: [`${ORIGIN}/1.${kind}`] }],
  ["the app's shell", serving(kind, SHELL), 'orange unknown'],
  ['31 files', serving(kind, ...Array(31).fill(TIGHT)), 'green ok', { checked: 30, found: 31 }],
]

const coding = (value, more) => ({ headers: { 'content-encoding': value }, ...more })
const afterThree = (tags, files) => ({ body: many(3, TAGS.jpeg) + tags, files })
const untyped = (start) => ({ headers: { 'content-type': 'binary/octet-stream' }, body: start.padEnd(9 * KB, 'x') })
const HEAVY = image(200 * KB)
const JPEG = image(8 * KB, 'image/jpeg')

checkCases('optimization', {
  cssCount: counts('css', 10),
  jsCount: [
    ...counts('js', 15),
    ['nomodule', { body: '<script nomodule src="a.js"></script>' }, 'green ok', { count: 1 }],
  ],
  cssMinified: minification('css'),
  jsMinified: minification('js'),
  compression: [
    ...['gzip', 'br', 'zstd'].map((encoding) => [encoding, coding(encoding), 'green ok', { encoding }]),
    ['just under 1 KB', coding(undefined, { page: { body: 'a'.repeat(KB - 1) } }), 'green tiny'],
    ['1 KB', coding(undefined, { page: { body: 'a'.repeat(KB) } }), 'red missing', { kilobytes: 1 }],
    ['identity', coding('identity'), 'red missing'],
    ['deflate', coding('deflate'), 'orange dated'],
    ['hidden, and probed as gzip', coding(undefined, { probe: async () => 'gzip' }), 'green ok'],
    ['hidden, and probed as none', coding(undefined, { probe: async () => '' }), 'red missing'],
    ['hidden, and the probe fails', coding(undefined, { probe: () => Promise.reject(new Error()) }), 'orange unknown'],
  ],
  lazyImages: [
    ['three images', afterThree(''), 'green none'],
    [
      'a lazy fourth and fifth',
      afterThree('<img src="a.png" loading="LAZY"><img data-src="b.png">'),
      'green ok',
      { total: 2 },
    ],
    [
      'drawings, data, repeats and icons',
      afterThree(
        '<img src="a.svg?v=1"><img src="/logo"><img src="data:image/png,a"><img src="/0.jpeg"><img src="b.png" width="100">',
        {
          '/logo': image(99, 'image/svg+xml'),
        },
      ),
      'green none',
    ],
    ['an eager fourth', afterThree('<img src="a.png" width="101">'), 'orange some', { offenders: ['a.png'] }],
    ['three eager ones', { body: many(6, TAGS.jpeg) }, 'red some', { failing: 3, total: 3 }],
  ],
  imageWeight: [
    ['no images', {}, 'green none'],
    ['just under 200 KB', serving('jpeg', image(200 * KB - 1)), 'green ok'],
    ['200 KB', serving('jpeg', HEAVY), 'orange some'],
    ['declared', serving('jpeg', image(900 * KB, 'image/png', { 'content-length': `${900 * KB}` })), 'orange some'],
    ['also the icon', { ...serving('jpeg', HEAVY), head: '<link rel="icon" href="/0.jpeg">' }, 'orange some'],
    ['three heavy', serving('jpeg', HEAVY, HEAVY, HEAVY), 'red some'],
    ['missing', serving('jpeg', GONE, GONE, GONE), 'orange unknown', { unread: 3 }],
    [
      'commas in a srcset',
      { body: '<img srcset="/f_auto,w_5/a.webp 5w">', files: { '/f_auto,w_5/a.webp': image(9) } },
      'green ok',
      { total: 1 },
    ],
  ],
  imageFormats: [
    ['just under 8 KB', serving('jpeg', image(8 * KB - 1, 'image/jpeg')), 'green none'],
    ['8 KB', serving('jpeg', JPEG), 'orange some'],
    ['three', serving('jpeg', JPEG, JPEG, JPEG), 'red some'],
    [
      'modern',
      serving(
        'jpeg',
        ...['webp', 'avif', 'jxl', 'svg+xml; charset=utf-8'].map((type) => image(9 * KB, `image/${type}`)),
      ),
      'green ok',
      { total: 4 },
    ],
    ['negotiated', serving('jpeg', ({ accept }) => (accept.includes('image/webp') ? image(9 * KB) : JPEG)), 'green ok'],
    [
      'modern, with no type declared',
      serving('jpeg', ...['RIFF\x10\x24\0\0WEBP', '\0\0\0\x1cftypavif'].map(untyped)),
      'green ok',
      { total: 2 },
    ],
    ['dated, with no type declared', serving('jpeg', untyped('GIF89a')), 'orange some'],
    ['unreachable', serving('jpeg', { error: 'network' }), 'orange unknown'],
  ],
})
