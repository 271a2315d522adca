import { createContext, useContext, type ReactElement, type ReactNode } from 'react'

import { Platform, StyleSheet } from 'react-native'
import type { ASTNode } from 'react-native-markdown-display'
import type { CheckResult, Status } from '../../../analysis/report'
import { linkTarget, type LinkTarget } from '../../../assistant/checkLinks'
import { Icon, Type, type IconName } from '../../../components/ui'
import { BOLD_FALLBACK, FONTS, fontOf, SPACE, usePalette, useTextScale, type TypeVariant } from '../../../theme'
import { hasLink, plainText } from './nodesModel'

export interface ReplyLinks {
  checks: CheckResult[]
  statusName(status: Status): string
  open(target: Exclude<LinkTarget, { kind: 'text' }>): void
}

export const ReplyLinksContext = createContext<ReplyLinks>({ checks: [], statusName: String, open() {} })

/** Glyphs rather than `StatusDot`, since only text wraps and keeps its baseline inside text on the phones. */
const STATUS_GLYPHS: Record<Status, IconName> = {
  green: 'checkmark-circle',
  orange: 'alert-circle',
  red: 'close-circle',
}

/** A node's words for a screen reader, with the status of each check that it links to. */
function useSpoken(): (node: ASTNode) => string {
  const { checks, statusName } = useContext(ReplyLinksContext)
  return (node) =>
    plainText(node, (href) => {
      const target = linkTarget(href, checks)
      return target.kind === 'check' ? ` (${statusName(target.check.status)})` : ''
    })
}

export function ReplyLink({ node, children }: { node: ASTNode; children: ReactNode }): ReactNode {
  const { checks, open } = useContext(ReplyLinksContext)
  const spoken = useSpoken()
  const size = fontOf('body', useTextScale()).fontSize
  const target = linkTarget(node.attributes.href, checks)
  if (target.kind === 'text') return children
  const status = target.kind === 'check' ? target.check.status : null
  return (
    <Type variant="inherit" role="link" aria-label={spoken(node)} onPress={() => open(target)}>
      {status && (
        <>
          <Icon name={STATUS_GLYPHS[status]} color={status} size={size} inline />
          {'\u00a0'}
        </>
      )}
      <Type variant="inherit" color={status ? undefined : 'accent'} style={styles.link}>
        {children}
      </Type>
    </Type>
  )
}

export function CodeSpan({ code }: { code: string }): ReactElement {
  const { fontFamily, fontSize } = fontOf('code', useTextScale())
  return (
    <Type variant="inherit" style={[styles.code, { fontFamily, fontSize, backgroundColor: usePalette().rule }]}>
      {code}
    </Type>
  )
}

export function Cursor(): ReactElement {
  return (
    <Type variant="inherit" color="accent" aria-hidden>
      {'\u00a0▍'}
    </Type>
  )
}

const VARIANTS: Record<string, TypeVariant> = {
  paragraph: 'body',
  heading1: 'heading',
  heading2: 'heading',
  th: 'label',
  td: 'small',
}

interface LineProps {
  node: ASTNode
  parent?: ASTNode
  children: ReactNode
}

/** The phones read a paragraph as one text, whatever its links are called, so the statuses go into its own label. */
function LinkedLine({ node, ...text }: Parameters<typeof Type>[0] & { node: ASTNode }): ReactElement {
  return <Type {...text} aria-label={useSpoken()(node)} />
}

/** The text of a paragraph, a heading or a table cell. */
export function Line({ node, parent, children }: LineProps): ReactElement {
  const type = parent?.type ?? 'paragraph'
  const text = {
    variant: VARIANTS[type] ?? 'number',
    ...(type.startsWith('heading') && ({ role: 'heading', 'aria-level': 2, style: styles.heading } as const)),
    children,
  }
  // On Android, selectable text swallows the taps on its links.
  return Platform.OS !== 'web' && hasLink(node) ? <LinkedLine node={node} {...text} /> : <Type selectable {...text} />
}

const styles = StyleSheet.create({
  link: { fontFamily: FONTS.bold, ...BOLD_FALLBACK, textDecorationLine: 'underline' },
  code: { paddingHorizontal: 3, borderRadius: SPACE.xs },
  heading: { marginTop: SPACE.xs },
})
