import type { Scheme } from './colors';

const LIGHT = { land: '#F3F2EC', water: '#DDD6FE', road: '#FFFFFF', park: '#DFEBDA', border: '#D5D2C6' };

export type MapColors = typeof LIGHT;

export const MAP_COLORS: Readonly<Record<Scheme, MapColors>> = {
  light: LIGHT,
  dark: { land: '#141D31', water: '#2A2659', road: '#1F2B42', park: '#15302F', border: '#3A485F' },
};
