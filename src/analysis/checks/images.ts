import type { ImageFact, PageFacts } from '../page'
import type { Measured } from '../report'
import { byShare } from './rules'

/** Judges the page's visible images by share. */
export function imagesByShare(
  page: PageFacts,
  passes: (image: ImageFact) => boolean,
  more?: Measured,
): ReturnType<typeof byShare> {
  const images = page.images.filter((image) => !image.ignored)
  const failing = images.filter((image) => !passes(image)).map((image) => image.url || 'img')
  return byShare(failing, images.length, more)
}
