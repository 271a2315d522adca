export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, section: 24 }
export const RADIUS = { sm: 12, md: 16, field: 20, card: 24, sheet: 28, round: 999 }
export const SIZE = { touch: 44, control: 56, row: 62, tabBar: 74, tabBarMargin: 14, preview: 430 }
export const MOTION = { normal: 240, gauge: 820, pressedScale: 0.97 }
