export const LIGHT_PALETTE = {
  page: '#f3f3ef',
  card: '#ffffff',
  inset: '#ebebe4',
  /** The selected option of a control whose background is `inset`. */
  raised: '#ffffff',
  placeholder: '#e0e0d6',
  border: '#e3e3d9',
  text: '#161a16',
  secondaryText: '#5b615a',
  accent: '#17a34a',
  accentText: '#0c753f',
  accentFill: '#0d7a42',
  accentWash: '#17a34a14',
  onAccent: '#ffffff',
  dangerText: '#ba3535',
  dangerWash: '#ef44441a',
  scrim: '#00000073',
  thumb: '#ffffff',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#0b0f0d',
  card: '#121815',
  inset: '#19211d',
  raised: '#2c3832',
  placeholder: '#2c3832',
  border: '#26312c',
  text: '#f1f5f2',
  secondaryText: '#a7b3ae',
  accentText: '#6fe7ac',
  accentWash: '#17a34a1f',
  dangerText: '#f05353',
  scrim: '#000000a6',
};

/** Now Playing: translucent surfaces and brighter text, which hold their contrast over any cover. */
export const IMMERSIVE_PALETTE: Palette = {
  ...DARK_PALETTE,
  card: '#ffffff0f',
  inset: '#ffffff14',
  raised: '#ffffff29',
  placeholder: '#ffffff33',
  border: '#ffffff1f',
  secondaryText: '#d3dad6',
  dangerText: '#ffc9c9',
};

/** The darkening of Now Playing's backdrop at which text keeps its contrast over a white cover. */
export const BACKDROP_SCRIM_OPACITY = 0.75;

/** Pairs of gradient stops for tracks without a cover. */
export const COVER_GRADIENTS = [
  ['#1f9d62', '#0b4a3c'],
  ['#3f8fd0', '#23376e'],
  ['#e08a4a', '#9c3550'],
  ['#9a6fd6', '#40307e'],
  ['#d9628a', '#642a68'],
  ['#26a5a0', '#1b4a6b'],
] as const;
