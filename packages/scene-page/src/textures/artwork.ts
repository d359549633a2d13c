/** The built-in textures, as filled SVG paths on a square of this side. */
export const ARTWORK_SIZE = 64;

/** Stands for the node's colour. */
export const MAIN = 'main';
const SHADE = '#0000002E';
const DEEP_SHADE = '#00000052';
const SHINE = '#FFFFFF4D';
const WHITE = '#FFFFFF';
const INK = '#1B2233';

const createEllipse = (x: number, y: number, radiusX: number, radiusY = radiusX) =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0z`;
const createRectangle = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const CLOUD = 'M15 50a13 13 0 0 1-1-26 17 17 0 0 1 32-3 14.5 14.5 0 0 1 3 29z';
const HEART = 'M32 59C12 45 2 34 2 21A15.5 15.5 0 0 1 32 15 15.5 15.5 0 0 1 62 21C62 34 52 45 32 59z';
const TREE = 'M32 1 47 21H41L53 37H45L58 54H6L19 37H11L23 21H17z';

export const ARTWORK: Record<string, [fill: string, path: string][]> = {
  ball: [
    [MAIN, createEllipse(32, 32, 32)],
    [SHADE, 'M59 15A32 32 0 0 1 8 53 34 34 0 0 0 59 15z'],
    [SHINE, createEllipse(23, 21, 13, 12)],
    ['#FFFFFFB3', createEllipse(20, 18, 5)],
  ],
  bird: [
    [MAIN, 'M0 22 15 27 12 41 2 36 7 32zM24 9Q22 1 29 2 29 6 33 4 37 4 35 9z'],
    [MAIN, createEllipse(31, 33, 25, 26)],
    ['#FFFFFF73', 'M17 54.5Q30 37 54.5 42A25 26 0 0 1 17 54.5z'],
    [SHADE, 'M11 31Q22 26 31 33 29 46 18 44 11 41 11 31z'],
    [WHITE, createEllipse(42, 24, 9)],
    [INK, createEllipse(45, 24, 4.2)],
    [WHITE, createEllipse(46.3, 22.5, 1.4)],
    ['#F76B15', 'M49 31Q58 29 64 36 57 43 49 41 46 36 49 31z'],
  ],
  brick: [
    [MAIN, createRectangle(0, 0, 64, 64)],
    [SHINE, 'M0 0H64L60 9H4V55L0 64z'],
    [SHADE, 'M64 64H0L4 55H60V9L64 0z'],
  ],
  checker: [
    [MAIN, createRectangle(0, 0, 64, 64)],
    [SHADE, createRectangle(0, 0, 32, 32) + createRectangle(32, 32, 32, 32)],
  ],
  cloud: [
    [MAIN, CLOUD],
    ['#2F7BF51A', 'M3.5 43Q30 49 62 41A14.5 14.5 0 0 1 49 50H15A13 13 0 0 1 3.5 43z'],
  ],
  coin: [
    [MAIN, createEllipse(32, 32, 31)],
    [SHINE, 'M10 54A31 31 0 0 1 54 10z'],
    [MAIN, createEllipse(32, 32, 24)],
    [SHADE, createEllipse(32, 32, 24)],
    [MAIN, createEllipse(33, 33, 22)],
    ['#FFFFFFB3', 'M25 19h4v28h-4zM36 17h4v28h-4zM20 27l25-4v4l-25 4zM20 37l25-4v4l-25 4z'],
  ],
  crate: [
    [MAIN, createRectangle(0, 0, 64, 64)],
    [SHADE, createRectangle(8, 8, 48, 48)],
    [
      SHADE,
      createRectangle(19, 8, 1.5, 48) + createRectangle(31, 8, 1.5, 48) + createRectangle(43, 8, 1.5, 48),
    ],
    [MAIN, 'M8 49 49 8H56V15L15 56H8z'],
    [SHINE, 'M0 0H64L62 2H2V62L0 64z'],
    [
      DEEP_SHADE,
      createEllipse(4.5, 4.5, 1.5) + createEllipse(59.5, 4.5, 1.5) + createEllipse(4.5, 59.5, 1.5),
    ],
    [DEEP_SHADE, createEllipse(59.5, 59.5, 1.5) + 'M64 64H0L2 62H62V2L64 0z'],
  ],
  flag: [
    [MAIN, 'M16 8Q27 3 37 9T59 10L52 22 59 36Q47 41 37 35T16 34z'],
    [SHADE, 'M37 9Q47 15 59 10L52 22 59 36Q47 41 37 35z'],
    ['#E4E8EF', createRectangle(12, 5, 5, 56) + createEllipse(14.5, 5, 4) + createEllipse(14.5, 61, 9, 3)],
  ],
  gem: [
    [MAIN, 'M15 7H49L63 25 32 61 1 25z'],
    [SHINE, 'M15 7 20 25H1zM32 7 44 25H20zM20 25H44L32 61z'],
    [SHINE, 'M15 7H32L20 25z'],
    [SHADE, 'M49 7 63 25 32 61 44 25z'],
  ],
  ghost: [
    [MAIN, 'M6 29A26 26 0 0 1 58 29V61L49 53 41 61 32 53 23 61 15 53 6 61z'],
    [SHINE, 'M11 27A21 21 0 0 1 29 8 30 30 0 0 0 11 27z'],
    [WHITE, createEllipse(23, 28, 7, 8.5) + createEllipse(43, 28, 7, 8.5)],
    [INK, createEllipse(25, 29, 3.5) + createEllipse(45, 29, 3.5)],
  ],
  heart: [
    [MAIN, HEART],
    [SHADE, 'M32 59Q56 36 57 10A15.5 15.5 0 0 1 62 21C62 34 52 45 32 59z'],
    ['#FFFFFF99', createEllipse(16, 19, 5.5, 5)],
  ],
  pipe: [
    [MAIN, createRectangle(0, 0, 64, 64)],
    [SHINE, createRectangle(8, 0, 9, 64) + createRectangle(20, 0, 3, 64)],
    [SHADE, createRectangle(46, 0, 18, 64)],
    [SHADE, createRectangle(0, 0, 2.5, 64) + createRectangle(58, 0, 6, 64)],
  ],
  rock: [
    [MAIN, 'M22 3 44 4 60 19 63 38 50 58 27 62 7 50 1 27z'],
    [SHADE, 'M60 19 63 38 50 58 27 62 7 50 29 53 48 44z'],
    [SHINE, 'M22 3 44 4 24 10 8 29 1 27z'],
    [DEEP_SHADE, createEllipse(39, 22, 6.5) + createEllipse(21, 35, 4.5) + createEllipse(36, 41, 3)],
  ],
  rocket: [
    [MAIN, 'M21 34 8 50V61L24 52zM43 34 56 50V61L40 52z'],
    ['#54667C', 'M25 53H39L41 60H23z'],
    ['#F3F4F8', 'M32 0Q52 20 43 54H21Q12 20 32 0z'],
    [MAIN, 'M32 0Q39.5 7.5 43 17H21Q24.5 7.5 32 0z'],
    [SHADE, 'M32 0Q52 20 43 54H37Q44 24 32 0z'],
    [INK, createEllipse(32, 29, 7)],
    ['#7CC4FA', createEllipse(32, 29, 5)],
  ],
  star: [
    [MAIN, 'M32 1 41.5 21.5 64 24.5 47.5 40 52 62 32 51 12 62 16.5 40 0 24.5 22.5 21.5z'],
    [SHINE, 'M32 1V35L22.5 21.5zM0 24.5 32 35 22.5 21.5z'],
    ['#0000001F', 'M64 24.5 47.5 40 32 35zM52 62 32 51V35zM12 62 32 35V51z'],
  ],
  stripes: [
    [MAIN, createRectangle(0, 0, 64, 64)],
    [SHADE, createRectangle(0, 9, 64, 5) + createRectangle(0, 35, 64, 3) + createRectangle(0, 51, 64, 6)],
    [DEEP_SHADE, 'M0 22Q16 20 32 22T64 22V28Q48 30 32 28T0 28z' + createEllipse(20, 43, 4, 3)],
    [SHINE, createRectangle(0, 16, 64, 3) + createRectangle(0, 30, 64, 4)],
  ],
  tree: [
    ['#7A5230', createRectangle(28, 52, 8, 12)],
    [MAIN, TREE],
    [SHADE, 'M32 1 47 21H41L53 37H45L58 54H32z'],
  ],
};
