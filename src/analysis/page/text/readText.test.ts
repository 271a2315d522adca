import assert from 'node:assert/strict'
import { test } from 'node:test'

import { finish } from '../../work'
import { holdsPhrase, readText, scanHtml, textLength } from '..'

const read = (html) => finish(readText(finish(scanHtml(html))))
const STORY = `<p>Our otters swim in the lake. ${'The '.repeat(50)} visitors adore otters.</p>`

for (const [html, words] of [
  ['<p>a</p><p>b</p>', 2],
  ['<b>a</b>b', 1],
  ['<body><style>p { color: red }</style>', 0],
  ['a<br>b <i>c</i> <i>d</i>&nbsp;e — | don’t well-known', 7],
  ['<header>a</header><nav>b</nav><aside>c</aside><div role=contentinfo>d</div><p hidden>e</p>', 0],
  ['<article><header>a</header><a href=/>b</a></article>', 2],
  ['<header><main>a b</main>', 2],
  ['<ul><li hidden>a<li>b</ul><table><tr><td hidden>c<td>d</table><p hidden>e<div>f</div>', 3],
  ['<select><option>a</select><video>b</video><iframe>c</iframe>', 0],
  ['東京の空、カメラとiPhone', 5],
  ['天気がよい日です。'.repeat(112), 448],
]) {
  test(`${words} words in ${html.slice(0, 80)}`, () => assert.equal(read(html).words, words))
}

for (const [rule, html, phrase] of [
  ['occurs twice', 'Otters swim fast.', null],
  ['is the most frequent', 'Red fox. Red fox. A fox.', 'fox'],
  ['is the longer of equals', 'Otters. Otters. Red fox. Red fox.', 'red fox'],
  ['is the earlier of equals', 'Otters. Badgers. Badgers. Otters.', 'otters'],
  ['has three words at most', 'Big red fox den. Big red fox den!', 'big red fox'],
  ['may hold a stop word', 'Le fond de l’huile d’olive. Une huile d’olive et la mer.', "huile d'olive"],
  ['stays in a sentence', 'Otters. Badgers, otters. Badgers', 'otters'],
  ['stays in a block', '<p>Otters<p>Badgers<p>The otters<p>Badgers too', 'otters'],
  ['drops an elision', 'L’orage est dans la vallée. Un orage et le vent.', 'orage'],
  ['drops a possessive', 'The otter’s den. An otter.', 'otter'],
  ['is no number or unit', '2024: 1 cup rice, 2024: 2 cup, 200ml, 200ml, 2024: 3 cup. Rice.', 'rice'],
  ['is no link text', '<a href=/>Shop</a> otters <a href=/>Shop</a> <a href=/>Shop</a> otters', 'otters'],
  ['counts like blocks once', `${'<p>Buy today</p><p> Buy\n today </p>'.repeat(3)}${STORY}`, 'otters'],
  ['counts numbered labels once', `<h2>Step 1</h2><h2>Step 2</h2><h2>Step 3</h2>${STORY}`, 'otters'],
  ['comes from main', `<p>Shop, shop, shop.</p><main>${STORY}</main>`, 'otters'],
  ['comes from the article', `<p>Shop, shop, shop.</p><article>${STORY}</article>`, 'otters'],
  ['skips comments', `${STORY}<ol class=comment-list><li>Posted, posted, posted</ol>`, 'otters'],
  ['skips dialogs and buttons', `${STORY}<div role=dialog>Mail, mail, mail</div><button>Add, add, add`, 'otters'],
  ['uses comments that are all there is', `<div id=comments>${STORY}</div>`, 'otters'],
  [
    'keeps a post that has comments',
    `<div class="has-comments">${STORY}</div><p>${'- '.repeat(200)}Ads, ads`,
    'otters',
  ],
  ['ignores a wrong lang', '<html lang=en>Der Hund und die Katze und der Ball und das Haus: ein Hund.', 'hund'],
  ['keeps another language’s stop word', 'The war is over, and the war was in the news.', 'war'],
  ['keeps a Spanish noun', 'El trabajo de la casa es un trabajo para todos, todos, todos.', 'trabajo'],
  ['spans soft hyphens', 'Re&shy;cherche et la recherche', 'recherche'],
  ['joins Japanese runs', '東京タワーは高い。東京タワーへ行く。', '東京タワー'],
  ['is no Japanese counter', '1号機と2号機と3号機の海水。海水です。', '海水'],
]) {
  test(`the key phrase ${rule}`, () => assert.equal(read(html).keyPhrase, phrase))
}

test('a phrase is held as whole words, whatever the case and accents', () => {
  const held = ['L’orage|orage', 'CAFÉ crème|cafe creme', 'Straße|strasse', 'Spa-Hotels|spa', '東京のﾀﾜｰ|タワー']
  const missed = ['Storage|orage', 'red big fox|red fox', 'バス|パス', 'anything|']
  for (const pair of [...held, ...missed]) assert.equal(holdsPhrase(...pair.split('|')), held.includes(pair), pair)
})

test('a full-width character counts 2', () => {
  assert.deepEqual(['あ'.repeat(21), 'cafe\u0301', '😀', 'ｱＡ', '𠮷'].map(textLength), [42, 4, 1, 3, 2])
})
