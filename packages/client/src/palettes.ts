/** Things that keep their real colours by day and by night. */
const fixed = {
  sign: '#F5A11C',
  plate: '#FFFFFF',
  ink: '#101B2B',
  onHero: '#FFFFFF',
  onHeroMuted: '#CFDDEE',
  heroTrack: '#FFFFFF40',
  greenOccupancy: '#2E9E63',
  amberOccupancy: '#E09A12',
  redOccupancy: '#D6453B',
  unknownOccupancy: '#7C8798',
  scrim: '#060A10A6',
};

const light = {
  ...fixed,
  background: '#F6F4EF',
  surface: '#FFFFFF',
  line: '#E3E0D8',
  fieldLine: '#858D9A',
  text: '#101B2B',
  muted: '#566173',
  mutedTint: '#EDEBE5',
  primary: '#0B3C6F',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6EEF7',
  hero: '#0B3C6F',
  good: '#17693F',
  goodTint: '#E1F3E8',
  warning: '#855200',
  warningTint: '#FDF0D5',
  bad: '#B3261E',
  badTint: '#FBE7E5',
  map: {
    land: '#EFEBE2',
    water: '#BBD9EA',
    road: '#FFFFFF',
    label: '#101B2B',
    selection: '#0B3C6F',
    pin: fixed.sign,
  },
};

const dark: typeof light = {
  ...fixed,
  background: '#0C121B',
  surface: '#17202D',
  line: '#2A3646',
  fieldLine: '#6B7A8F',
  text: '#EEF2F7',
  muted: '#A3AFBF',
  mutedTint: '#232E3E',
  primary: '#8FC1F7',
  onPrimary: '#08213D',
  primaryTint: '#1C3049',
  hero: '#153E6C',
  good: '#7BD8A3',
  goodTint: '#143425',
  warning: '#F5C56B',
  warningTint: '#3A2C0E',
  bad: '#FF9C94',
  badTint: '#431A17',
  map: {
    land: '#111923',
    water: '#14304A',
    road: '#2A3646',
    label: '#EEF2F7',
    selection: '#8FC1F7',
    pin: fixed.sign,
  },
};

export const palettes = { light, dark };

export type ColorName = Exclude<keyof typeof light, 'map'>;

/** A colour that has a tint to stand on. */
export type Tone = 'primary' | 'good' | 'warning' | 'bad' | 'muted';
