export const SPACING = { screen: 16, card: 16, betweenCards: 12 };
export const RADIUS = { card: 20, button: 15, badge: 12 };
export const MIN_TARGET_SIZE = 44;
