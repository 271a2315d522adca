/** Blocking a `search` or `aiSearch` crawler hides the page. Blocking a `training` one costs no visibility. */
export const CRAWLERS = {
  search: ['Googlebot', 'bingbot'],
  aiSearch: ['OAI-SearchBot', 'Claude-SearchBot', 'PerplexityBot', 'Applebot'],
  training: ['GPTBot', 'ClaudeBot', 'Google-Extended', 'Applebot-Extended', 'CCBot'],
}

export function crawlersAmong(names: string[], kind: keyof typeof CRAWLERS): string[] {
  return CRAWLERS[kind].filter((crawler) => names.includes(crawler))
}
