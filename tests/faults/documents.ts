const times = (count: number, piece: (n: number) => string): string =>
  Array.from({ length: count }, (_, n) => piece(n)).join('')

const page = (body: string): Record<string, string> => ({ '/': `<title>Still read</title>${body}` })
const styled = (css: string, body = '<p class="a">Text'): Record<string, string> => ({
  ...page(`<link rel="stylesheet" href="/a.css">${body}`),
  '/a.css': css,
})

/** Sites, as bodies by path, that make a careless reader quadratic or recursive. `n` is how often the fault repeats. */
export const AWKWARD_SITES: Record<string, (n: number) => Record<string, string>> = {
  'open tags': (n) => page('<div>'.repeat(n)),
  'open formatting tags with text': (n) => page('<b><span>word '.repeat(n)),
  'open labels, buttons, links and headings': (n) => page('<label><button><a href="#a"><h2>word '.repeat(n / 4)),
  'open lists and tables': (n) => page('<ul><li><table><td><p>'.repeat(n / 4)),
  'unmatched end tags': (n) => page('<span>'.repeat(n) + '</i></p></div>'.repeat(n / 2)),
  'unclosed quotes': (n) => page('<a href="'.repeat(n) + "<img alt='".repeat(n)),
  'unclosed comments': (n) => page('<!-- <p>'.repeat(n)),
  'an unclosed script': (n) => page(`<script>${'<!--<script></scrip'.repeat(n)}`),
  'bare angle brackets and ampersands': (n) => page('< <&#&a'.repeat(n)),
  'attributes on one tag': (n) => page(`<img ${times(n, (i) => `a${i}=1 `)}>`),
  'distinct words': (n) =>
    page(`<p>${times(n, (i) => `w${i.toString(26).replace(/\d/g, (d) => 'qrstuvwxyz'[+d] ?? '')}a `)}`),
  'links, images and fields': (n) =>
    page(times(n / 4, (i) => `<a href="/${i}"><img src="/${i}.png"></a><input id="i${i}">`)),
  'nested JSON-LD': (n) => page(`<script type="application/ld+json">${'['.repeat(n)}${']'.repeat(n)}</script>`),
  'open CSS blocks': (n) => styled('@media screen{.a{'.repeat(n)),
  'unclosed CSS strings and comments': (n) => styled('.a{b:url("/* '.repeat(n)),
  'CSS rules for as many elements': (n) =>
    styled(
      times(n / 4, (i) => `div .c${i} a{width:900px;height:9px;font-size:9px}`),
      times(n / 4, (i) => `<div class="c${i}"><a href="#a">a</a></div>`),
    ),
  'robots.txt agents and rules': (n) => ({
    ...page(''),
    '/robots.txt':
      times(n / 10, (i) => `User-agent: bot${i}\n`) + 'User-agent: *\n' + times(n / 10, (i) => `Disallow: /*${i}*a$\n`),
  }),
}
