/**
 * A browser may not read other sites, so the preview posts `{ url, method, accept }` here and its own server makes the
 * request. The answer is the site's decoded body, with the site's status and headers in `SITE_HEAD`.
 */
export const BRIDGE_PATH = '/_preview/page'

/** Holds a URL-encoded `SiteHead`. Sent as they are, the site's headers would act on the preview's own origin. */
export const SITE_HEAD = 'x-site-head'

export interface SiteHead {
  status: number
  headers: Record<string, string>
}
