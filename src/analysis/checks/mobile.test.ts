import { many, SHELL } from '../../../tests/support/cannedSite'
import { checkCases } from '../../../tests/support/checkCases'

const viewport = (content) => ({ viewport: `<meta name="viewport" content="${content}">` })
const styled = (css, body = '<div class="box">Text</div>') => ({
  head: '<link rel="stylesheet" href="/a.css">',
  files: { '/a.css': { body: css } },
  body,
})
const LOST_SHEET = { head: '<link rel="stylesheet" href="/gone.css">' }
const manifest = (answer) => ({ files: { '/app.webmanifest': answer } })
const script = (answer) => ({ worker: '<script src="/a.js"></script>', files: { '/a.js': answer } })
const BUTTON = '<button>x</button>'

checkCases('mobile', {
  viewport: [
    ['the device width', viewport('Width = Device-Width'), 'green ok'],
    ['a scale of 1', viewport('initial-scale=1.0; maximum-scale=2'), 'green ok'],
    ['the last of two', { head: viewport('width=980').viewport }, 'orange unfit', { viewport: 'width=980' }],
    ['a fixed width at a scale of 1', viewport('width=1024, initial-scale=1'), 'orange unfit'],
    ['not scalable', viewport('width=device-width, user-scalable=no'), 'orange noZoom'],
    ['not scalable, as a number', viewport('width=device-width,user-scalable=0'), 'orange noZoom'],
    ['capped under 2', viewport('width=device-width, maximum-scale=1.9'), 'orange noZoom'],
    ['none', { viewport: '' }, 'red missing'],
  ],
  fixedWidth: [
    [
      '31 stylesheets',
      { head: many(31, (n) => `<link rel="stylesheet" href="/${n}.css">`), otherwise: {} },
      'green ok',
      { checked: 30, found: 31 },
    ],
    ['480 px', styled('.box{width:480px}'), 'green ok'],
    ['481 px', styled('.box{width:481px}'), 'orange elements', { offenderCount: 1 }],
    ['with a max-width', styled('.box{width:900px;max-width:100%}'), 'green ok'],
    ['a desktop rule', styled('@media (min-width:1200px){.box{width:1170px}}'), 'green ok'],
    ['an unused rule', styled('.other{width:900px}'), 'green ok'],
    ['the body', styled('body{width:960px}'), 'red page'],
    ['a viewport of 480', viewport('width=480'), 'green ok'],
    ['a viewport of 481', viewport('width=481'), 'red page'],
    ['a lost stylesheet', LOST_SHEET, 'orange unknown', { unread: 1 }],
    ['a lost print stylesheet', { head: '<link rel="stylesheet" media="print" href="/gone.css">' }, 'green ok'],
  ],
  tapTargets: [
    ['24 px', styled('button{width:24px;height:24px;padding:0}', BUTTON), 'green ok'],
    ['23 px', styled('button{width:23px;height:23px;padding:0;border:0}', BUTTON), 'orange small'],
    ['padded', styled('a{display:block;width:16px;height:16px;padding:4px}'), 'green ok'],
    ['a lost stylesheet', LOST_SHEET, 'orange unknown'],
  ],
  fontSize: [
    ['12 px', styled('body,.box{font-size:12px}'), 'green ok'],
    ['some at 11 px', styled('.box{font-size:11px}'), 'orange some'],
    ['the body at 11 px', styled('body{font-size:11px}'), 'red body'],
    ['a lost stylesheet', LOST_SHEET, 'orange unknown'],
  ],
  manifest: [
    ['named', {}, 'green found'],
    ['a short name after a byte order mark', manifest({ body: '\ufeff{"name":"","short_name":"Rye"}' }), 'green found'],
    ['nameless', manifest({ body: '{"name":" "}' }), 'orange nameless'],
    ['not linked', { manifest: '' }, 'orange notLinked'],
    ['embedded', { manifest: '<link rel="manifest" href="data:application/json,{}">' }, 'orange unknown'],
    ['404', manifest({ status: 404 }), 'red missing'],
    ['403', manifest({ status: 403 }), 'red refused'],
    ['no connection', manifest({ error: 'network' }), 'red unreachable'],
    ["the app's shell", manifest(SHELL), 'red invalid'],
    ['not JSON', manifest({ body: '{name: 1}' }), 'red invalid'],
    ['an array', manifest({ body: '[]' }), 'red invalid'],
  ],
  serviceWorker: [
    ['inline', {}, 'green ok'],
    ['in a file', script({ body: 'navigator.serviceWorker.register("/sw.js")' }), 'green ok'],
    ['only tested for', script({ body: 'if ("serviceWorker" in navigator) log()' }), 'orange missing'],
    ['a lost script', script({ status: 404 }), 'orange unknown'],
  ],
})
