import { readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'

import { decodePage, scanHtml } from '../../src/analysis/page'
import { finish } from '../../src/analysis/work'

const FOLDER = '../shared/pages'

/** The saved real pages, each with its bytes and with what Chromium sees in it. */
export function loadCorpus() {
  return JSON.parse(readFileSync(`${FOLDER}/facts.json`, 'utf8')).map((seen) => ({
    name: seen.file.replace('.html.gz', ''),
    bytes: new Uint8Array(gunzipSync(readFileSync(`${FOLDER}/${seen.file}`))),
    contentType: seen.contentType,
    seen,
  }))
}

export function textOf({ bytes, contentType }) {
  return finish(decodePage(bytes, contentType)).text
}

export function factsOf(saved) {
  return finish(scanHtml(textOf(saved)))
}
