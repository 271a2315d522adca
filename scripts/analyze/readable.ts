import { createInstance } from 'i18next'
import { offendersOf, type CheckResult, type Report } from '../../src/analysis/report'
import { bandOf } from '../../src/analysis/score'
import { checkName, measuredLine } from '../../src/i18n/checkTexts'
import app from '../../src/i18n/locales/en/app.json'
import checks from '../../src/i18n/locales/en/checks.json'
import { printable } from './terminal'

// The app's own instance would load React and six more languages.
const i18n = createInstance()
void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...app, checks } } },
  initAsync: false,
  interpolation: { escapeValue: false },
})
const { t } = i18n

const OFFENDER_INDENT = ' '.repeat(12)

function checkLines(check: CheckResult): string[] {
  const offenders = offendersOf(check)
  const unlisted = Number(check.measured.offenderCount ?? 0) - offenders.length
  return [
    `  ${check.status.padEnd(7)} ${checkName(t, check.checkKey)}: ${measuredLine(t, check)}`,
    ...offenders.map((offender) => OFFENDER_INDENT + offender),
    ...(unlisted > 0 ? [`${OFFENDER_INDENT}and ${unlisted} more`] : []),
  ]
}

function resultLines(report: Report, score: number): string[] {
  return [
    ...(report.title ? [report.title] : []),
    `Score ${score} of 100 (${bandOf(score)}), in ${(report.durationMs / 1000).toFixed(1)} s`,
    ...report.notices.map((notice) => `! ${t(`notices.${notice}`)}`),
    ...report.sections.flatMap(({ section, score }) => [
      '',
      `${t(`sections.${section}`)}: ${score}`,
      ...report.checks.filter((check) => check.section === section).flatMap(checkLines),
    ]),
  ]
}

function failureLine({ errorCode, errorDetail, httpStatus }: Report): string {
  const key = errorDetail ? `errorDetails.${errorDetail}` : `errors.${errorCode}`
  return `Failed (${errorCode}): ${t(key, { replace: { httpStatus } })}`
}

export function readableReport(report: Report): string {
  const lines = report.score === null ? [failureLine(report)] : resultLines(report, report.score)
  return [report.finalUrl, ...lines, ''].map(printable).join('\n')
}
