export const KB = 1024
const MB = 1024 * KB

export const LIMITS = {
  requestMs: 10_000,
  runMs: 60_000,
  parallel: 6,
  redirects: 5,
  links: 50,
  /** Stylesheets, scripts and images each. */
  filesOfAKind: 30,
  /** Sitemaps and icons each, before the conventional address is tried. */
  candidates: 3,
  pageBytes: 10 * MB,
  codeBytes: 2 * MB,
  imageBytes: 200 * KB,
  /** Google reads no further either. */
  robotsBytes: 500 * KB,
  manifestBytes: 500 * KB,
  /** How far a file is read to learn its kind. */
  openingBytes: 8 * KB,
  /** A page or a file under this size gains nothing from compression or minification. */
  tinyBytes: KB,
  runBytes: 30 * MB,
  /** The part of `runBytes` that only required resources may use, so that heavy scripts can't turn them red. */
  reservedBytes: 2 * MB,
}
