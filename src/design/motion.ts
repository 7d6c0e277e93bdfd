export const DURATION_MS = { pressIn: 80, pressOut: 150, transition: 250 } as const;

export const PRESSED_SCALE = { button: 0.96, card: 0.97 } as const;

export const DRAG_SPRING = { mass: 1, damping: 18, stiffness: 250 } as const;
