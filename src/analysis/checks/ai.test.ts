import { many } from '../../../tests/support/cannedSite'
import { checkCases } from '../../../tests/support/checkCases'

const jsonLd = (...blocks) => ({
  jsonLd: blocks.map((block) => `<script type="application/ld+json">${block}</script>`).join(''),
})
const fonts = (...rules) => ({
  head: `<style>${rules.map((rule) => `@font-face{font-family:Rye;src:url(a.woff2);${rule}}`).join('')}</style>`,
})

checkCases('ai', {
  landmarks: [
    ['main and nav', {}, 'green ok', { landmarks: 'main, nav' }],
    ['by role', { nav: '<div role="banner">a</div>', main: '<div role="main">' }, 'green ok'],
    ['no main', { main: '' }, 'orange noMain'],
    ['only main', { nav: '' }, 'orange onlyMain'],
    ['none', { nav: '', main: '' }, 'red missing'],
  ],
  labeledControls: [
    ['only hidden ones', { body: '<input type="hidden">' }, 'green none'],
    ['deep in a label', { body: '<label><span><input></span>Name</label>' }, 'green ok', { total: 1 }],
    ['one nameless', { body: '<input id="email"><button>Go</button>' }, 'orange some', { offenders: ['input#email'] }],
    ['three nameless', { body: many(3, () => '<button></button>') }, 'red some'],
  ],
  imageDimensions: [
    ['no images', {}, 'green none'],
    ['sized', { body: '<img src="a" width="20" height="20"><img src="b" style="aspect-ratio:1">' }, 'green ok'],
    ['a percentage', { body: '<img src="a" width="100%" height="20">' }, 'orange some'],
    ['three unsized', { body: many(3, (n) => `<img src="${n}">`) }, 'red some'],
  ],
  fontDisplay: [
    ['no fonts', {}, 'green none'],
    ['set', fonts('font-display:swap'), 'green ok'],
    ['one without', fonts('font-display:swap', ''), 'orange some', { failing: 1, total: 2 }],
    [
      'three weights without',
      fonts('font-weight:400', 'font-weight:500', 'font-weight:700'),
      'red some',
      { failing: 3, offenders: ['Rye'] },
    ],
    ['a lost stylesheet', { head: '<link rel="stylesheet" href="/gone.css">' }, 'orange unknown'],
  ],
  jsonLdPresent: [
    ['two', jsonLd('{}', '{'), 'green ok', { count: 2 }],
    [
      'microdata',
      { jsonLd: '', body: '<div itemscope itemtype="https://schema.org/Bakery"></div>' },
      'orange microdata',
    ],
    ['none', jsonLd(), 'red missing', { count: 0 }],
  ],
  jsonLdValid: [
    ['an array and a graph', jsonLd('[{"@type":"A"}]', '{"@graph":[]}'), 'green ok', { invalid: 0, total: 2 }],
    ['none', jsonLd(), 'orange none'],
    [
      'wrapped',
      jsonLd('//<![CDATA[\n{}\n//]]>', '/* <![CDATA[ */ {} /* ]]> */', '<!-- {} -->'),
      'orange wrapped',
      { invalid: 3 },
    ],
    ['wrapped and broken', jsonLd('<![CDATA[{,}]]>'), 'red invalid'],
    [
      'a trailing comma',
      jsonLd('{}', '{"@type":"Product",}'),
      'red invalid',
      { invalid: 1, offenders: ['JSON-LD #2 (Product)'] },
    ],
  ],
})
