/** SVG path data of assets/logo.svg, in a 120-unit square. */
export const MASCOT_PATHS = {
  body: 'M60 14c28 0 48 17 48 41s-20 41-48 41c-5 0-10-.6-14-1.7L26 106c-3 1.7-6-1-5-4l4-18C17 77 12 67 12 55c0-24 20-41 48-41z',
  eyes: 'M45 47v7M75 47v7',
  smile: 'M51 67q9 9 18 0',
  frown: 'M52 72q8-7 16 0',
  soundWaves: 'M99 15q9 5 13 14M105 6q8 4 12 12',
};
