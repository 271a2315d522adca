import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { finish } from '../../work'
import { scanHtml, scanStyles } from '..'

const BODY = `<div id=top class="box md:wide"><p>A paragraph that holds most of the text. <span class=note>Note</span></p>
  <a href=/ class=link>Go</a><button class=icon>X</button><img class=photo></div>`

function styles(css, body = BODY) {
  const page = finish(scanHtml(`<style>${css}</style>${body}`))
  return finish(
    scanStyles(
      page,
      page.styles.filter((style) => 'css' in style),
    ),
  )
}

/** The kinds of fault that are found. */
function faults(css, body) {
  const { wide, smallTargets, smallText } = styles(css, body)
  const found = { root: wide.root, wide: wide.elements, tap: smallTargets, body: smallText.body, text: smallText.other }
  return Object.keys(found)
    .filter((kind) => found[kind].length > 0)
    .join(' ')
}

for (const [expected, css, body] of [
  ['wide', '.box{width:481px}'],
  ['', '.box{width:480px}'],
  ['root', 'BODY{MIN-WIDTH:60em}'],
  ['', '.unused{width:900px}.box p>.link{width:900px;display:block}.box:hover,.box::after{width:900px}'],
  ['', '@media (min-width:1200px){.box{width:1170px}}@media print{.box{width:900px}}'],
  ['', '@media (width>=40rem){.box{width:900px}}@media not all and (max-width:600px){.box{width:900px}}'],
  ['wide', '@media screen and (300px<width<=400px),print{@supports (display:grid){.box{width:900px}}}'],
  ['', '.box{width:900px}@media (max-width:600px){.box{width:auto}}'],
  ['', '.box{width:900px}div{max-width:100%}'],
  ['wide', '.box{width:900px;max-width:1200px}'],
  ['wide', '#top{width:900px}.box{width:auto}'],
  ['', '#top{width:900px}div{width:auto!important}'],
  ['', 'div{width:auto}@layer base{#top{width:900px}}'],
  ['wide', '@layer a,b;@layer b{div{width:900px}}@layer a{#top{width:auto}}'],
  ['wide', '.md\\:wide{width:900px}'],
  ['wide', ':root{--w:450px}body{&>:is(.box,.x):not(.y){width:calc(var(--w) * 2)}}'],
  ['wide', '/* } */a{content:"}";background:url(//a/*/b)}[id^=to]{/* ; */width:900px'],
  ['', '/* .box{width:900px} */@keyframes a{div{width:900px}}'],
  ['', '.photo,.note{width:900px}'],
  ['', '.box{width:900px;display:none}'],
  ['', '.box{overflow-x:auto}p{width:900px}'],
  ['wide', '.box{overflow:hidden}p{width:900px}'],
  ['', '.box{display:flex}p{width:900px}'],
  ['', 'p:nth-child(7),a+p{width:900px}@container (min-width:900px){p{width:900px}}'],
  ['', 'p{width:900px}p:first-child{width:auto}'],
  ['wide', '', '<table width=800><tr><td>a</table>'],
  ['', 'table{width:100%}', '<table width=800><tr><td width=800>a</table>'],
  ['wide', '#a{width:auto}', '<div id=a style="width:900px">'],
  ['tap', '.icon{height:23px}'],
  ['', '.icon{height:24px}'],
  ['', '.icon{width:16px;height:16px;padding:4px}'],
  ['tap', '*{box-sizing:border-box}.icon{height:16px;padding:4px}'],
  ['', '.icon{height:16px;min-height:44px}.link{height:10px}'],
  ['tap', '.link{display:inline-block;width:1em}'],
  ['', '.link{position:absolute;width:1px;height:1px;font-size:8px}'],
  ['', 'input{height:16px}', '<input type=checkbox id=a><label for=a>Agree</label>'],
  ['body', 'body{font:10px/1.5 Arial}'],
  ['body', 'p{font-size:8pt}'],
  ['', 'p{font-size:12px}'],
  ['text', '.note{font-size:.7em}'],
  ['text', '.legal{font-size:10px}', `${BODY}<p class=legal>© Us`],
  ['', 'html{font-size:62.5%}body{font-size:1.6rem}'],
  ['', 'html{font-size:10px}', `<link rel=stylesheet href=unread.css>${BODY}`],
  ['', '.box{font-size:0}sup{font-size:9px}i{font-size:9px}', `${BODY}<sup>1</sup><i></i>`],
  ['body', '', '<font size=1>Old text</font>'],
]) {
  test(`${expected || 'no'} fault in ${css} ${body ?? ''}`.slice(0, 130), () =>
    assert.equal(faults(css, body), expected),
  )
}

test('names the rule at fault once', () => {
  assert.deepEqual(styles('.x,\nbody  p{width:960px}', '<p>a<p id=b>b').wide.elements, ['body p { width: 960px }'])
})

test('lists downloaded fonts without font-display', () => {
  const css = `@font-face{font-family:"Slow One";src:url(a.woff2)}@font-face{font-family:B;src:url(b);font-display:swap}
    @font-face{font-family:C;src:local(C)}@font-face{font-family:D;src:url("data:font/woff2;base64,AA")}`
  assert.deepEqual(styles(css).fonts, { total: 2, withoutDisplay: ['Slow One'] })
})

test('Bootstrap is no fault, and a fault beside it is found', () => {
  const page = `<nav class="navbar navbar-expand-lg"><button class=navbar-toggler>Menu</button></nav>
    <main class=container><div class=row><div class=col-lg-8><h1 class=display-4>Title</h1><p class=lead>Text
    <small>small</small> <span class=badge>New</span><span class=visually-hidden>More</span></p><a href=/ class="btn btn-sm">Go</a>
    <button class=btn-close></button><input class=form-check-input type=checkbox id=a><label for=a>Yes</label>
    <div class=modal><div class="modal-dialog modal-xl">Hello</div></div></div></div></main>`
  for (const file of ['bootstrap.css', 'bootstrap.min.css']) {
    const css = readFileSync(`node_modules/bootstrap/dist/css/${file}`, 'utf8')
    assert.equal(faults(css, page), '')
    assert.equal(
      faults(
        `${css}\n:root{--bs-body-font-size:.7rem}.lead{font-size:1em}button{min-width:2rem;min-height:2rem}`,
        page,
      ),
      'body',
    )
  }
})
