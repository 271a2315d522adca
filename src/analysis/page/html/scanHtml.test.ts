import assert from 'node:assert/strict'
import { test } from 'node:test'

import { finish } from '../../work'
import { scanHtml } from './scanHtml'

const scan = (html) => finish(scanHtml(html))

/** One test for each row of a page and the value that `pick` should find in its facts. */
function table(subject, pick, rows) {
  for (const [html, expected] of rows) test(`${subject}: ${html}`, () => assert.deepEqual(pick(scan(html)), expected))
}

table('titles', (page) => page.titles, [
  ['<title>Real</title><svg><title>Logo</title></svg>', ['Real']],
  ['<TITLE> A\r\n &amp; <b>B&nbsp;</TITLE ><title></title>', ['A & <b>B\u00a0', '']],
  ['<!-- <title>a</title> --><template><title>b</title></template><noscript><title>c</title></noscript>', []],
  ['<svg/><title>a</title><svg><path><p><title>b</title>', ['a', 'b']],
  ['<!--><title>a</title><!-- --!><title>b</title>', ['a', 'b']],
  ['<script>"<title>a</title>"</script><textarea><title>b</title></textarea>', []],
  ['<script><!-- write("<script></script><title>a</title>") --></script><title>b</title>', ['b']],
])

table('description', (page) => page.description, [
  ["<META NAME=Description CONTENT='Found'>", 'Found'],
  ['<body><p>x</p><meta content="a > b" name="description" content="second">', 'a > b'],
  ['<meta name=description content=""><meta name=description content=Later>', 'Later'],
  ['<meta name=description>', ''],
  ['<meta property=og:description content=x><meta name=description content="never closed>', null],
])

test('reads the other tags of the head', () => {
  const page = scan(`<html LANG=" fr "><base target=_top><base href=/a/><base href=/b/>
    <link rel="Canonical" href="/?a=1&amp;b=2&copy=3"><link rel="shortcut icon" href=i.ico><link rel=manifest href=m>
    <meta name=GoogleBot content=noindex><meta name=viewport content=a><meta name=viewport content=b>
    <meta name=og:title content=T><meta property=og:image content=""><meta property=og:description content=D>
    <meta http-equiv=Content-Security-Policy content="default-src 'self'"><div itemscope itemtype=x>`)
  assert.deepEqual(
    [page.lang, page.baseHref, page.canonicals, page.icons, page.manifest, page.robotsTags, page.viewport],
    ['fr', '/a/', ['/?a=1&b=2&copy=3'], ['i.ico'], 'm', [{ name: 'googlebot', content: 'noindex' }], 'b'],
  )
  assert.deepEqual(page.openGraph, { title: true, description: true, image: false })
  assert.ok(page.hasMetaCsp && page.hasMicrodata)
})

table('styles', (page) => page.styles, [
  ['<style media=print>a{}</style><link rel=preload as=style href=b>', [{ css: 'a{}', media: 'print' }]],
  [`<link rel=stylesheet href=a media=print onload="this.media='all'">`, [{ href: 'a', media: null }]],
  ['<link rel="alternate stylesheet" href=a>', [{ href: 'a', media: 'not all' }]],
])

table('scripts', (page) => [page.scripts, page.jsonLd, page.registersServiceWorker], [
  ['<script nomodule src=a></script><script type=text/plain src=b></script>', [['a', 'b'], [], false]],
  ['<script type="Application/LD+JSON">[{"a":"&amp;"}]</script>', [[], ['[{"a":"&amp;"}]'], false]],
  ['<script>navigator.serviceWorker.register("/sw.js")</script>', [[], [], true]],
  ['<pre>navigator.serviceWorker.register("/sw.js")</pre>', [[], [], false]],
])

table('image URL', (page) => page.images.map(({ url }) => url), [
  ['<img srcset="/f_auto,w_5/a.webp 5w">', ['/f_auto,w_5/a.webp']],
  ['<img src=s srcset="a 400w,b 1600w, c 800w">', ['c']],
  ['<img src=s srcset="a, b 2x, c 3x">', ['b']],
  ['<img src="data:," data-lazy-src=a.jpg><img lazy-source=b.jpg><img data-lazy=true src=c>', ['a.jpg', 'b.jpg', 'c']],
  ['<picture><source media="(min-width:800px)" srcset=a><source srcset=b><img src=c></picture><img src=d>', ['b', 'd']],
  ['<noscript><img src=a></noscript><svg><image href=b /></svg><image src=c>', ['c']],
])

table('image traits', ({ images: [image] }) => Object.keys(image).filter((key) => image[key] === true), [
  ['<img src=a width=1 height=1>', ['ignored', 'small', 'reservesSpace']],
  ['<div style=display:&#32;none><img src=a>', ['ignored']],
  ['<div style="DISPLAY: none"><img src=a>', ['ignored']],
  ['<img data-src=a.jpg width=1 height=1>', ['lazy', 'small', 'reservesSpace']],
  ['<img src=a loading=LAZY width=101 height=50 style="width:100%;height:auto">', ['lazy', 'small', 'reservesSpace']],
  ['<img src=a width=101 height=50>', ['reservesSpace']],
  ['<img src=a width="100%" height=300>', []],
  ['<img src=a style="aspect-ratio:16/9">', ['reservesSpace']],
  ['<img src=a style="position:absolute">', ['reservesSpace']],
])

table('alt', (page) => page.images.map(({ alt }) => alt), [
  ['<img alt=""><img alt><img>', ['', '', null]],
  ['<img alt="a\r\nb">', ['a\nb']],
])

table('heading text', (page) => page.headings.map(({ text }) => text), [
  ['<h1>A<br>B<span>C</span></h2>D<h2><img alt=Logo></h2>', ['A BC', 'Logo']],
  ['<a href=/><h1>A</a>B</h1>', ['AB']],
])

table('bare headings', (page) => page.headings.filter((h) => h.inMainText && !h.hasContent).map((h) => h.text), [
  ['<h1>A</h1><h2>B</h2>text<h2>C</h2> <h2>D</h2><p>&nbsp;</p>', ['C', 'D']],
  ['<h2><a href=/>A</a></h2><h2><a href=/>B</a> too</h2>', ['B too']],
  ['<h2><button>Question</button></h2><p hidden>Answer</p><h2></h2><nav><h2>Menu</h2></nav>', []],
  ['<h2>A</h2><aside><h2>B</h2></aside><p>text', []],
])

table('landmarks', ({ landmarks }) => Object.keys(landmarks).filter((key) => landmarks[key]), [
  ['<header></header><nav></nav><main></main><footer></footer>', ['main', 'nav', 'header', 'footer']],
  ['<div role=Main></div><div role=contentinfo></div>', ['main', 'footer']],
  ['<article><header></header><footer></footer></article>', []],
])

table('controls', ({ controls }) => [controls.total, ...controls.unlabeled], [
  ['<label><span><input></span>Name</label>', [1]],
  ['<input id=a><label for=a>A</label><label for=b></label><input id=b>', [2, 'input#b']],
  ['<input aria-labelledby=a><b id=a>A</b><input name=q aria-labelledby=gone>', [2, 'input[name=q]']],
  ['<button><svg><title>Close</title></svg></button><button><img alt=Go></button><input type=submit>', [3]],
  ['<button class=x>A</button><button class=x><i aria-hidden=true>×</i></button>', [2, 'button.x']],
  ['<input type=hidden><div hidden><input></div><dialog><button></button></dialog>', [0]],
  ['<label><select><option>A</select></label><input type=checkbox value=1>', [2, 'select', 'input']],
  ['<div role=button></div><textarea placeholder=Say></textarea>', [2, 'div']],
])
