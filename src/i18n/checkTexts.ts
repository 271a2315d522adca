import type { TFunction } from 'i18next'
import type { CheckResult } from '../analysis/report'

export function checkName(t: TFunction, checkKey: string): string {
  return t(`checks.${checkKey}.name`)
}

export function measuredLine(t: TFunction, check: CheckResult): string {
  return t(`checks.${check.checkKey}.messages.${check.messageKey}`, { replace: check.measured })
}
