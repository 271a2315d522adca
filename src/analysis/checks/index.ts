import type { Evidence } from '../evidence'
import { SECTIONS, type CheckResult, type Section } from '../report'
import { ai } from './ai'
import type { Check } from './check'
import { content } from './content'
import { indexing } from './indexing'
import { bounded } from './measured'
import { metadata } from './metadata'
import { mobile } from './mobile'
import { optimization } from './optimization'
import { server } from './server'

const BY_SECTION: Record<Section, Check[]> = { metadata, indexing, optimization, server, content, mobile, ai }

/** The 49 checks, in the order in which they are shown. */
export const CHECKS = SECTIONS.flatMap((section) => BY_SECTION[section].map((check) => ({ ...check, section })))

export function judgeAll(evidence: Evidence): CheckResult[] {
  return CHECKS.map(({ key, section, weight, judge }) => {
    const { status, messageKey, measured } = judge(evidence)
    return { checkKey: key, section, status, weight, messageKey, measured: bounded(measured) }
  })
}
