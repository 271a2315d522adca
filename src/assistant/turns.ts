import type { Turn } from './client'
import type { Message } from './conversation'

export const WINDOW_MESSAGES = 20

/** The last 20 messages in the shape that both providers take: none empty, roles alternating, the user's at both ends. */
export function recentTurns(messages: Pick<Message, 'role' | 'content'>[]): Turn[] {
  const spoken = messages.filter((message) => message.role !== 'system' && message.content.trim() !== '')
  while (spoken.at(-1)?.role === 'assistant') spoken.pop()

  const turns: Turn[] = []
  for (const { role, content } of spoken.slice(-WINDOW_MESSAGES)) {
    const last = turns.at(-1)
    if (last?.role === role) last.content += `\n\n${content}`
    else if (role === 'user' || last) turns.push({ role: role === 'user' ? role : 'assistant', content })
  }
  return turns
}
