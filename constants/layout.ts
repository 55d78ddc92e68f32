export const RADII = {
  tile: 10,
  iconButton: 14,
  slot: 16,
  button: 20,
  card: 22,
  sheet: 28,
  profileCard: 30,
  pill: 999,
};

export const GUTTERS = { tab: 16, sheet: 20, form: 24 };

export const TOUCH_TARGET = 44;

/** Keeps the phone layout readable on a tablet or in a browser. */
export const MAX_CONTENT_WIDTH = 560;
