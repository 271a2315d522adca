import type { Status } from '../analysis/report'

const NAVY = '#07152d'
const CREAM = '#fbf6ec'
const BRIGHT_STATUS: Record<Status, string> = { green: '#34d399', orange: '#fbbf24', red: '#fb7185' }

const light = {
  canvas: CREAM,
  sheet: '#fffaf2',
  raised: '#ffffff',
  text: '#0f172a',
  secondary: '#475569',
  rule: '#eadfd1',
  border: '#dccfbe',
  accent: '#b93c0a',
  tile: '#fff0e5',
  /** The main button and the user's bubble. */
  main: NAVY,
  onMain: '#ffffff',
  green: '#047857',
  orange: '#b45309',
  red: '#be123c',
  /** The mark inside a status dot. */
  onStatus: '#ffffff',
  orangeTint: '#fff8e7',
  redTint: '#fff1f2',
  hero: NAVY,
  heroGlow: '#12284d',
  bar: 'rgba(255,253,248,0.98)',
  scrim: 'rgba(5,13,28,0.6)',
  shadow: 'rgba(7,21,45,0.14)',
}

export type Palette = typeof light
export type ColorName = keyof Palette

const dark: Palette = {
  ...BRIGHT_STATUS,
  canvas: '#050d1c',
  sheet: '#0b1830',
  raised: '#13233f',
  text: '#f1f5f9',
  secondary: '#aab5c6',
  rule: 'rgba(255,255,255,0.1)',
  border: 'rgba(255,255,255,0.2)',
  accent: '#ff8543',
  tile: 'rgba(255,133,67,0.14)',
  main: CREAM,
  onMain: NAVY,
  onStatus: NAVY,
  orangeTint: 'rgba(251,191,36,0.12)',
  redTint: 'rgba(251,113,133,0.12)',
  hero: '#13233f',
  heroGlow: '#1b3157',
  bar: 'rgba(19,35,63,0.98)',
  scrim: 'rgba(0,0,0,0.7)',
  shadow: 'rgba(0,0,0,0.4)',
}

/** `hero` is for whatever stands on a navy surface, in either theme. */
export const PALETTES = { light, dark, hero: { ...dark, raised: 'rgba(255,255,255,0.08)' } }
