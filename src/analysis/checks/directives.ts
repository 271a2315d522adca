import type { Evidence } from '../evidence'

const VALUED = /^(?:max-snippet|max-image-preview|max-video-preview|unavailable_after)$/
const HEEDED = /^(?:robots|googlebot|bingbot)$/

function tokensOf(content: string): string[] {
  return content
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?: ?/g, ':')
    .split(/[ ,;]+/)
}

/** The directives of an `X-Robots-Tag` for the search crawlers. An agent's name holds until the next one. */
function headerTokens(header: string): string[] {
  let agent = 'robots'
  return header.split(',').flatMap((part) => {
    const [, name, rest = ''] = /^\s*([a-z*][\w-]*)\s*:(.*)/.exec(part.toLowerCase()) ?? []
    const namesAgent = name !== undefined && !VALUED.test(name)
    if (namesAgent) agent = name === '*' ? 'robots' : name
    return HEEDED.test(agent) ? tokensOf(namesAgent ? rest : part) : []
  })
}

/** The tags and headers that keep the page out of the index, and those that turn its snippets off. */
export function readDirectives({ page, headers }: Evidence): { noindex: string[]; noSnippet: string[] } {
  const header = headers['x-robots-tag'] ?? ''
  const sources = [
    ...page.robotsTags.map(({ name, content }) => ({ label: `meta ${name}: ${content}`, tokens: tokensOf(content) })),
    { label: `X-Robots-Tag: ${header}`, tokens: headerTokens(header) },
  ]
  const saying = (...directives: string[]): string[] =>
    sources.filter(({ tokens }) => tokens.some((token) => directives.includes(token))).map(({ label }) => label)
  return { noindex: saying('noindex', 'none'), noSnippet: saying('nosnippet', 'max-snippet:0') }
}
