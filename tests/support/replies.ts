import type { Message } from '../../src/assistant/conversation'

export const EXPLANATION = `Your page scores **58 out of 100**: search engines can read it, but it tells them little about what you sell.

### What is already good

It is served over [HTTPS](check:https), answers quickly and lets crawlers in.

### What to fix first

1. **[Meta description](check:metaDescription)** is missing, so Google picks the text under your link. Add a sentence or two inside \`<head>\`.
2. **[Title length](check:titleLength)**: "Home" says nothing about the bakery.
   - Name what you sell
   - Name the town
3. **[Viewport](check:viewport)** is missing, so phones show the page shrunk.

\`\`\`html
<meta name="description" content="Sourdough bread, rolls and cakes, baked every morning.">
\`\`\`

| Fix | Points | Effort |
| --- | --- | --- |
| Description | +3 | 5 minutes |
| Viewport | +3 | 1 minute |

> These are points of this app's score, not a promise of rank.

Google's [guide to snippets](https://developers.example/snippets) has more examples.`

/** A text in the pieces that a model would send. */
export const inChunks = (text: string): string[] => text.match(/[^]{1,5}/g) ?? []

/** A promise that holds a scripted stream until it is released. */
export function hold(): Promise<void> & { release(): void } {
  let release = (): void => {}
  return Object.assign(new Promise<void>((resolve) => (release = resolve)), { release: () => release() })
}

/** A saved chat of this many messages. */
export function longChat(length: number): Message[] {
  return Array.from({ length }, (_, n) => ({
    id: `message-${n}`,
    conversationId: 'saved',
    role: n % 2 ? 'assistant' : 'user',
    content: n % 2 ? `${EXPLANATION}\n\nEnd of reply ${n}.` : `Question ${n}: what should I do next?`,
    createdAt: new Date().toISOString(),
    state: 'done',
  }))
}
