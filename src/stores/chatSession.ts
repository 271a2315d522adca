import type { Access, AssistantClient } from '../assistant/client'
import type { Conversation, Message } from '../assistant/conversation'
import { isFull, MAX_DRAFT_LENGTH, MAX_QUESTION_LENGTH } from '../assistant/limits'
import type { Subject } from '../assistant/suggestions'
import { recentTurns } from '../assistant/turns'
import { endedReply, liveReply, type Ending, type LiveReply } from './chatReply'
import { UNOPENED, type Chat, type SendResult } from './chatState'

const DRAFT_PAUSE_MS = 500

export interface ChatDependencies {
  client: AssistantClient
  repository: {
    loadConversation(analysisId: string): Promise<Conversation | null>
    saveConversation(conversation: Conversation): Promise<void>
    deleteConversation(analysisId: string): Promise<void>
  }
  loadSubject(analysisId: string): Promise<Subject | null>
  instructionFor(subject: Subject): string
  /** The chosen provider and its model, with an empty key if it has none. */
  access(): Access
  isOnline(): boolean
  newId(): string
}

/** The life of one analysis's chat in memory. `ChatActions` describes the methods. */
export class ChatSession {
  private chat = UNOPENED
  private header: Omit<Conversation, 'messages' | 'draft'>
  private live: { reply: LiveReply; replaced?: Message } | null = null
  private opening: Promise<void> | null = null
  private writes = Promise.resolve()
  private unsaved = false
  private draftTimer: ReturnType<typeof setTimeout> | undefined
  private closed = false

  constructor(
    private readonly analysisId: string,
    private readonly deps: ChatDependencies,
    private readonly publish: (chat: Chat) => void,
  ) {
    this.header = this.newHeader()
  }

  open(): Promise<void> {
    this.opening ??= this.load().finally(() => (this.opening = null))
    return this.opening
  }

  setDraft(draft: string): void {
    if (this.chat.status !== 'ready') return
    this.update({ draft })
    this.unsaved = true
    clearTimeout(this.draftTimer)
    this.draftTimer = setTimeout(() => this.flush(), DRAFT_PAUSE_MS)
  }

  send(): SendResult {
    return this.pose(this.chat.draft, {}, { draft: '' })
  }

  async ask(suggestionId: string, text: string): Promise<SendResult> {
    if (this.chat.status !== 'ready' || this.opening) await this.open()
    return this.pose(text, { suggestionId }, {})
  }

  answerAgain(): SendResult {
    const { messages } = this.chat
    const last = messages.at(-1)
    if (!last) return 'empty'
    return last.role === 'assistant' ? this.answer(messages.slice(0, -1), {}, last) : this.answer(messages, {})
  }

  stop(): void {
    this.end('stopped')
  }

  async clear(): Promise<void> {
    if (!this.chat.subject) return
    this.hangUp()
    this.header = this.newHeader()
    this.update({ status: 'ready', messages: [], liveText: '', replying: false, full: false })
    await this.save()
  }

  save(): Promise<void> {
    if (this.chat.status === 'ready') this.unsaved = true
    return this.flush()
  }

  /** Writes what is unsaved, or the text of a reply under way. */
  saveChanges(): Promise<void> {
    return this.live ? this.save() : this.flush()
  }

  /** Hangs up and writes nothing more. Resolves once a write under way is over. */
  close(): Promise<void> {
    this.closed = true
    this.hangUp()
    clearTimeout(this.draftTimer)
    return this.writes
  }

  private update(change: Partial<Chat>) {
    this.chat = { ...this.chat, ...change }
    if (!this.closed) this.publish(this.chat)
  }

  private newHeader() {
    const { provider, model } = this.deps.access()
    return { id: this.deps.newId(), analysisId: this.analysisId, provider, model, createdAt: new Date().toISOString() }
  }

  private newMessage(role: Message['role'], content: string, state: Message['state']): Message {
    const createdAt = new Date().toISOString()
    return { id: this.deps.newId(), conversationId: this.header.id, role, content, createdAt, state }
  }

  /** The subject is read on every opening, since the previous run may have been deleted. The record is read once. */
  private async load() {
    const subject = await this.deps.loadSubject(this.analysisId).catch(() => this.chat.subject)
    if (this.chat.status === 'ready') return this.update({ subject: subject ?? this.chat.subject })
    if (!subject) return this.update({ status: 'missing' })
    try {
      const record = await this.deps.repository.loadConversation(this.analysisId)
      const { messages: saved, draft, ...header } = record ?? { ...this.header, messages: [], draft: '' }
      const messages = saved.map((message) =>
        message.state === 'sending' ? endedReply(message, '', { kind: 'interrupted' }) : message,
      )
      this.header = header
      this.update({ status: 'ready', subject, messages, draft, full: isFull(messages) })
    } catch {
      this.update({ status: 'unreadable', subject })
    }
  }

  private pose(text: string, marks: Pick<Message, 'suggestionId'>, change: Partial<Chat>): SendResult {
    const content = text.trim()
    if (content === '') return 'empty'
    if (content.length > MAX_QUESTION_LENGTH) return 'tooLong'
    if (this.chat.full) return 'full'
    return this.answer([...this.chat.messages, { ...this.newMessage('user', content, 'done'), ...marks }], change)
  }

  private answer(asked: Message[], change: Partial<Chat>, replaced?: Message): SendResult {
    const { status, subject } = this.chat
    const access = this.deps.access()
    if (status !== 'ready' || !subject || this.closed) return 'unavailable'
    if (this.live) return 'busy'
    if (access.key === '') return 'noKey'
    if (!this.deps.isOnline()) return 'offline'

    const request = { access, instruction: this.deps.instructionFor(subject), turns: recentTurns(asked) }
    const reply = liveReply({
      show: (liveText) => this.update({ liveText }),
      save: () => this.save(),
      end: (ending) => this.end(ending),
    })
    this.live = { reply, replaced }
    this.header = { ...this.header, provider: access.provider, model: access.model }
    const messages = [...asked, this.newMessage('assistant', replaced?.content ?? '', 'sending')]
    this.update({ ...change, messages, liveText: '', replying: true })
    void this.save().then(() => reply.start(this.deps.client, request))
    return 'sent'
  }

  private end(ending: Ending) {
    if (!this.live) return
    const { reply, replaced } = this.live
    this.hangUp()
    const text = reply.text()
    const undone = ending === 'stopped' && text === '' && replaced?.state === 'done' ? replaced : null
    const messages = this.chat.messages.map((message) =>
      message.state === 'sending' ? (undone ?? endedReply(message, text, ending)) : message,
    )
    this.update({ messages, liveText: '', replying: false, full: isFull(messages) })
    void this.save()
  }

  private hangUp() {
    this.live?.reply.hangUp()
    this.live = null
  }

  /** Writes run one at a time, and each takes the chat as it is by then. */
  private flush(): Promise<void> {
    clearTimeout(this.draftTimer)
    this.writes = this.writes.then(async () => {
      if (!this.unsaved || this.closed) return
      this.unsaved = false
      const saveFailed = await this.write().then(
        () => false,
        () => true,
      )
      this.unsaved ||= saveFailed
      if (saveFailed !== this.chat.saveFailed) this.update({ saveFailed })
    })
    return this.writes
  }

  private async write() {
    const { repository } = this.deps
    const text = this.live?.reply.text()
    const draft = this.chat.draft.slice(0, MAX_DRAFT_LENGTH)
    const messages = this.chat.messages.map((message) =>
      text && message.state === 'sending' ? { ...message, content: text } : message,
    )
    if (messages.length === 0 && draft === '') await repository.deleteConversation(this.analysisId)
    else await repository.saveConversation({ ...this.header, messages, draft })
  }
}
