import assert from 'node:assert/strict'
import { test } from 'node:test'

import { factsOf, loadCorpus, textOf } from './corpus'

function parses(json) {
  try {
    JSON.parse(json)
    return true
  } catch {
    return false
  }
}

for (const saved of loadCorpus()) {
  test(`${saved.name} has the facts that Chromium sees`, () => {
    const { file, contentType, encoding, ...seen } = saved.seen
    const page = factsOf(saved)
    assert.deepEqual(
      {
        title: page.titles[0] ?? null,
        description: page.description,
        canonical: page.canonicals[0] ?? null,
        lang: page.lang,
        ogTitle: page.openGraph.title,
        ogDescription: page.openGraph.description,
        ogImage: page.openGraph.image,
        noindex: page.robotsTags.some(({ content }) => /(^|,)\s*(noindex|none)\s*(,|$)/i.test(content)),
        viewport: page.viewports[0] ?? null,
        manifest: page.manifest !== null,
        headings: page.headings.map(({ level }) => level),
        images: page.images.length,
        imagesWithoutAlt: page.images.filter(({ alt }) => alt === null).length,
        stylesheets: new Set(page.styles.flatMap((style) => style.href ?? [])).size,
        scripts: new Set(page.scripts).size,
        jsonLdBlocks: page.jsonLd.length,
        jsonLdInvalid: page.jsonLd.filter((block) => !parses(block)).length,
      },
      seen,
    )
    const declared = { bytes: saved.bytes, contentType: `text/html; charset=${encoding}` }
    assert.ok(textOf(saved) === textOf(declared), `is decoded as ${encoding}`)
  })
}
