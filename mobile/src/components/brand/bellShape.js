/** The side of the square that `BELL_PATH` is drawn in. */
export const BELL_VIEW_BOX_SIZE = 100;

const BODY_PATH =
  'M50 4a7 7 0 0 1 7 7v1.9C69.6 16 78 27 78 41v9c0 7.5 2.9 13.3 8.4 19.2C90.2 73.3 87.4 79 82 79H18c-5.4 0-8.2-5.7-4.4-9.8C19.1 63.3 22 57.5 22 50v-9c0-14 8.4-25 21-28.1V11a7 7 0 0 1 7-7z';
const PIN_PATH =
  'M50 28c-7.7 0-13.5 5.8-13.5 13.2C36.5 50.5 50 66 50 66s13.5-15.5 13.5-24.8C63.5 33.8 57.7 28 50 28zm0 8.5a5 5 0 1 1 0 10 5 5 0 0 1 0-10z';
const CLAPPER_PATH = 'M37.5 85h25a12.6 12.6 0 0 1-25 0z';

/** A bell with a map pin cut out of it. Fill it with the even-odd rule. */
export const BELL_PATH = `${BODY_PATH}${PIN_PATH}${CLAPPER_PATH}`;
