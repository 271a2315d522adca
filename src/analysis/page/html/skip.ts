const ENDS_NAME = /[\t\n\f\r />]/
const COMMENT_END = /--!?>/g
const SCRIPT_MARK = /<!(?=--)|-->|<\/?script[\t\n\f\r />]/gi

/** Where the markup that starts with `<!`, `<?` or a nameless `</` ends: a comment, a doctype or the like. */
export function endOfComment(html: string, at: number, inForeignContent: boolean): number {
  if (html.startsWith('<!--', at)) {
    if (html.startsWith('>', at + 4) || html.startsWith('->', at + 4)) return after(html, '>', at)
    COMMENT_END.lastIndex = at + 4
    return COMMENT_END.test(html) ? COMMENT_END.lastIndex : html.length
  }
  return after(html, inForeignContent && html.startsWith('<![CDATA[', at) ? ']]>' : '>', at)
}

function after(html: string, mark: string, from: number): number {
  const at = html.indexOf(mark, from)
  return at < 0 ? html.length : at + mark.length
}

/** Where the content of a `<script>`, `<style>`, `<title>` or the like ends. */
export function endOfRawText(html: string, from: number, name: string): number {
  if (name === 'plaintext') return html.length
  const end = nextEndTag(html, from, name)
  return name === 'script' && html.slice(from, end).includes('<!--') ? endOfEscapedScript(html, from) : end
}

function nextEndTag(html: string, from: number, name: string): number {
  for (let at = html.indexOf('</', from); at >= 0; at = html.indexOf('</', at + 2)) {
    const end = at + 2 + name.length
    if (html.slice(at + 2, end).toLowerCase() === name && ENDS_NAME.test(html.charAt(end))) return at
  }
  return html.length
}

/** After `<!--`, a script may write a whole `<script></script>` pair without ending itself. */
function endOfEscapedScript(html: string, from: number): number {
  let inComment = false
  let inInnerScript = false
  SCRIPT_MARK.lastIndex = from
  for (let mark = SCRIPT_MARK.exec(html); mark !== null; mark = SCRIPT_MARK.exec(html)) {
    if (mark[0] === '<!') inComment = true
    else if (mark[0] === '-->') inComment = inInnerScript = false
    else if (mark[0][1] !== '/') inInnerScript = inComment
    else if (inInnerScript) inInnerScript = false
    else return mark.index
  }
  return html.length
}
