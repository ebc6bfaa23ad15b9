export interface Palette {
  /** From the top of the sky down to the hills. The second colour is at the foot of the text. */
  sky: readonly [string, string, string, string, string, string];
  farHills: string;
  nearHills: string;
  trees: string;
  wall: string;
  roof: string;
  window: string;
  ground: string;
  grass: string;
  flowers: string;
}

/**
 * Night, first light and dawn, evenly spread over the walk, then the morning that the goal brings.
 * Until the morning, white text is readable on the first two sky colours and on everything on the ground.
 */
export const PALETTES: readonly Palette[] = [
  {
    sky: ['#090C28', '#141948', '#181D53', '#1F2362', '#2B296D', '#3B3178'],
    farHills: '#252A63',
    nearHills: '#191D4B',
    trees: '#141841',
    wall: '#3A3F80',
    roof: '#10133A',
    window: '#FFD873',
    ground: '#0E1033',
    grass: '#20255A',
    flowers: '#2D3270',
  },
  {
    sky: ['#232A72', '#5C3F88', '#6F478F', '#96569A', '#CB7888', '#F79A6E'],
    farHills: '#73518F',
    nearHills: '#463A7C',
    trees: '#382F6E',
    wall: '#9C7FB4',
    roof: '#2E2862',
    window: '#FFD873',
    ground: '#242459',
    grass: '#3B3878',
    flowers: '#5A4A92',
  },
  {
    sky: ['#1E438F', '#5C69B6', '#817BBA', '#CD97B0', '#F7B396', '#FFD98C'],
    farHills: '#B48FA3',
    nearHills: '#587F8C',
    trees: '#3C6674',
    wall: '#E5C2B4',
    roof: '#8E4660',
    window: '#FFEBB0',
    ground: '#214F58',
    grass: '#316A6B',
    flowers: '#8A6670',
  },
  {
    sky: ['#79C2F6', '#A6D8FB', '#B2DDFA', '#C6E5F6', '#E3EBE3', '#FFEFC9'],
    farHills: '#A5D6B0',
    nearHills: '#6DBB8A',
    trees: '#479C6E',
    wall: '#FFF3DF',
    roof: '#D6455D',
    window: '#79B4E0',
    ground: '#2C7A57',
    grass: '#4A9C70',
    flowers: '#FFE9A8',
  },
];
