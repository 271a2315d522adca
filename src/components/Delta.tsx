import type { ReactElement } from 'react'
import { formatDelta } from '../i18n/formats'
import type { TypeVariant } from '../theme'
import { Type } from './ui'

export function Delta({ value, variant = 'number' }: { value: number; variant?: TypeVariant }): ReactElement {
  return (
    <Type variant={variant} color={value > 0 ? 'green' : value < 0 ? 'red' : 'secondary'}>
      {formatDelta(value)}
    </Type>
  )
}
