import { create } from 'zustand'

export const useOnlineStore = create<{ online: boolean }>(() => ({ online: true }))
