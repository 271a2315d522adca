import { ORIGIN, PAGE } from '../../../tests/support/cannedSite'
import { checkCases } from '../../../tests/support/checkCases'

const title = (text) => ({ title: `<title>${text}</title>` })
const description = (text) => ({ description: `<meta name="description" content="${text}">` })
const canonical = (...hrefs) => ({ canonical: hrefs.map((href) => `<link rel="canonical" href="${href}">`).join('') })
const lang = (tag) => ({ html: `<html lang="${tag}">` })
const robots = (content, name = 'robots') => ({ head: `<meta name="${name}" content="${content}">` })
const robotsHeader = (value) => ({ headers: { 'x-robots-tag': value } })
const encoded = (charset, ...bytes) => ({
  page: {
    body: new Uint8Array([...Buffer.from(`<meta charset="${charset}"><title>`), ...bytes, ...Buffer.from('</title>')]),
  },
})

checkCases('metadata', {
  titlePresent: [
    ['one', title('Bread'), 'green ok', { title: 'Bread' }],
    ['an svg title beside it', { body: '<svg><title>Logo</title></svg>' }, 'green ok'],
    ['Shift_JIS', encoded('shift_jis', 0x93, 0xfa, 0x96, 0x7b), 'green ok', { title: '日本' }],
    ['windows-1252', encoded('windows-1252', 0x80, 0xe9), 'green ok', { title: '€é' }],
    ['a tag as its topic', title('The &lt;dialog&gt; element'), 'green ok', { title: 'The <dialog> element' }],
    ['unclosed', { page: { body: '<title>Bread<meta name="a"></head><p>Hi</p>' } }, 'green ok', { title: 'Bread Hi' }],
    ['two', { head: '<title>Other</title>' }, 'orange several', { count: 2 }],
    ['empty', title(' '), 'red missing'],
    ['none', { title: '' }, 'red missing'],
  ],
  titleLength: [
    ['29', title('a'.repeat(29)), 'orange short', { length: 29 }],
    ['30', title('a'.repeat(30)), 'green ok'],
    ['60', title('a'.repeat(60)), 'green ok'],
    ['61', title('a'.repeat(61)), 'orange long', { length: 61 }],
    ['21 full-width characters', title('あ'.repeat(21)), 'green ok', { length: 42 }],
    ['no title', { title: '' }, 'red missing', { length: 0 }],
  ],
  metaDescription: [
    ['69', description('a'.repeat(69)), 'orange short'],
    ['70', description('a'.repeat(70)), 'green ok', { length: 70, description: 'a'.repeat(70) }],
    ['160', description('a'.repeat(160)), 'green ok'],
    ['161', description('a'.repeat(161)), 'orange long'],
    ['huge', description('a'.repeat(9000)), 'orange long', { length: 9000, description: `${'a'.repeat(399)}…` }],
    ['in capitals', { description: `<META NAME=Description CONTENT='${'a'.repeat(80)}'>` }, 'green ok'],
    ['in the body', { description: '', body: description('a'.repeat(80)).description }, 'green ok'],
    ['empty', description(''), 'red missing'],
    ['none', { description: '' }, 'red missing'],
  ],
  canonical: [
    ['this page', {}, 'green ok', { url: PAGE }],
    ['without its slash', canonical(ORIGIN), 'green ok'],
    ['twice the same', canonical(PAGE, '/'), 'green ok'],
    ['against the base', { url: `${ORIGIN}/a/b`, head: '<base href="/a/x/">', ...canonical('../b') }, 'green ok'],
    ['tracking parameters', { url: `${PAGE}?utm_source=x&id=1&gclid=2`, ...canonical('/?id=1') }, 'green ok'],
    ['other escapes', { url: `${ORIGIN}/caf%c3%a9`, ...canonical('/café') }, 'green ok'],
    [
      'a header',
      { canonical: '', headers: { link: `</a,b.css>; rel=preload, <${PAGE}>; rel="canonical"` } },
      'green ok',
    ],
    ['another parameter', { url: `${PAGE}?page=2` }, 'orange other'],
    ['another scheme', canonical('http://shop.example/'), 'orange other', { url: 'http://shop.example/' }],
    ['two pages', canonical('/', '/b'), 'red conflict', { count: 2 }],
    ['tag against header', { headers: { link: '</b>; rel=canonical' } }, 'red conflict'],
    ['another relation', { canonical: '', headers: { link: `<${PAGE}>; rel=shortlink` } }, 'red missing'],
  ],
  htmlLang: [
    ['with script and region', lang('zh-Hant-TW'), 'green ok', { lang: 'zh-Hant-TW' }],
    ['an underscore', lang('en_US'), 'orange malformed'],
    ['a name', lang('english'), 'orange malformed'],
    ['empty', lang(''), 'red missing'],
    ['none', { html: '<html>' }, 'red missing'],
  ],
  openGraph: [
    ['all', {}, 'green ok'],
    [
      'one',
      { openGraph: '<meta property="og:title" content="x">' },
      'orange some',
      { offenders: ['og:description', 'og:image'] },
    ],
    ['none', { openGraph: '' }, 'red missing'],
  ],
  metaRobots: [
    ['no rule', {}, 'green ok'],
    ['a value of none', robots('max-image-preview:none'), 'green ok'],
    ['a spaced value of none', robots('index, max-image-preview: none'), 'green ok'],
    ['noimageindex', robots('noimageindex, nofollow'), 'green ok'],
    ['another crawler', robots('noindex', 'yandex'), 'green ok'],
    ['a header of all', robotsHeader('all'), 'green ok'],
    ['a header with a value of none', robotsHeader('max-image-preview: none'), 'green ok'],
    ['a header for another crawler', robotsHeader('otherbot: nofollow, noindex'), 'green ok'],
    ['nosnippet', robots('nosnippet'), 'green noSnippet'],
    ['no room for a snippet', robotsHeader('max-snippet: 0'), 'green noSnippet'],
    ['noindex', robots('NOINDEX,follow'), 'red noindex'],
    ['none for bingbot', robots('none', 'bingbot'), 'red noindex'],
    ['a header', robotsHeader('noindex'), 'red noindex', { offenders: ['X-Robots-Tag: noindex'] }],
    ['a header for Googlebot', robotsHeader('otherbot: all, Googlebot: noindex'), 'red noindex'],
    ['after a date', robotsHeader('unavailable_after: Fri, 25 Jun 2100 15:00:00 GMT, noindex'), 'red noindex'],
  ],
  charset: [
    ['header', { charset: '', headers: { 'content-type': 'text/html; charset=UTF-8' } }, 'green header'],
    ['byte order mark', { page: { body: '\ufeff<title>a</title>' } }, 'green bom'],
    ['within 1,024 bytes', { charset: `<!--${'x'.repeat(950)}--><meta charset="utf-8">` }, 'green early'],
    ['after them', { charset: `<!--${'x'.repeat(1000)}--><meta charset="utf-8">` }, 'orange late'],
    ['none', { charset: '' }, 'red missing'],
  ],
})
