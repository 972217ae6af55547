import sharp from 'sharp';

import {
  at,
  aurora,
  bamboo,
  boat,
  bridge,
  chapel,
  foliage,
  glints,
  hills,
  houses,
  minaret,
  pagoda,
  palm,
  peaks,
  SHEET,
  skyline,
  stars,
  sun,
  times,
  torii,
  volcano,
  wash,
} from './scenery.ts';

const MAPLE = ['#c8321f', '#e2572b', '#f08a3c', '#a82420'];
const AUTUMN = ['#e9a23b', '#d9772b', '#f2c14e', '#b8552a'];
const TILED = ['#f6d98a', '#f7f0e3', '#eeb1a0', '#a9cfe0', '#f3e3c3'];

/** Each from the back to the front. */
const SCENES = {
  fuji: [
    wash(0, '#7fa8d6', '#f3c9c4', '#fde6c8'),
    sun(930, 270, 58, '#fff4dc'),
    at(560, 620, 1, volcano('#51618f', '#fdf7f4')),
    hills(615, 16, '#33456b'),
    wash(640, '#9db4d6', '#48679b'),
    glints(930, 640, '#fff1d8'),
    foliage(70, 40, 330, MAPLE),
  ],
  tokyo: [
    wash(0, '#14183c', '#4b2c6b', '#e0607e'),
    stars(),
    sun(980, 170, 40, '#fdf3d7'),
    skyline(900, 680, '#45306b'),
    skyline(900, 500, '#171633', '#ffd98a'),
  ],
  gates: [
    wash(0, '#16382c', '#4f7a3a', '#d9d38a'),
    bamboo(16, 18, '#1d4432'),
    wash(600, '#b9a98c', '#5d5148'),
    times(7, (n) => at(600, 590 + 1.42 ** n * 38, 0.34 * 1.42 ** n, torii(n % 2 ? '#e04a22' : '#f2622e'))),
  ],
  grove: [
    wash(0, '#eef5c4', '#9cc77a', '#3f7a4a'),
    sun(620, 200, 110, '#fffde6'),
    bamboo(26, 12, '#a5cb80'),
    bamboo(14, 24, '#5f9f58'),
    bamboo(7, 44, '#27623c'),
    hills(860, 20, '#1b452e'),
  ],
  pagoda: [
    wash(0, '#f0956a', '#f9cf8f', '#fdeec6'),
    sun(330, 400, 84, '#fff6dc'),
    hills(540, 40, '#dc9a82'),
    hills(640, 36, '#a9687a'),
    at(800, 815, 1.2, pagoda('#b8352a', '#35223a')),
    hills(800, 20, '#4a2c45'),
    foliage(200, 850, 330, MAPLE),
    foliage(1130, 860, 240, MAPLE),
  ],
  shrine: [
    wash(0, '#3f4f8f', '#d9829a', '#fbcf9a'),
    sun(600, 470, 66, '#fff0cf'),
    peaks(580, 110, '#6b5a8e'),
    wash(580, '#e3a29b', '#3b447e'),
    glints(600, 580, '#ffe9c2'),
    at(600, 730, 1.5, torii('#d63a24')),
  ],
  manhattan: [
    wash(0, '#5b8fd0', '#f6c7a0', '#fde3b0'),
    sun(250, 440, 60, '#fff6de'),
    skyline(660, 500, '#9a93b5'),
    skyline(660, 360, '#3d4770', '#ffe2a0'),
    wash(660, '#7f8fba', '#27355f'),
    glints(250, 660, '#ffeec8'),
    at(880, 820, 0.8, boat('#1b2342', '#fdf7ee')),
  ],
  brooklyn: [
    wash(0, '#0f1d3d', '#27497e', '#e79a6b'),
    stars(),
    skyline(720, 440, '#2d3f6b', '#ffd98a'),
    wash(720, '#3a4c7c', '#0d1730'),
    glints(760, 720, '#ffd08a'),
    at(420, 800, 1.35, bridge('#0c1226')),
  ],
  park: [
    wash(0, '#8fc0e8', '#dcebf3', '#fdf2d8'),
    skyline(620, 470, '#a9b8d0'),
    times(5, (n) => foliage(n * 300, 580, 230, AUTUMN)),
    wash(660, '#c9b98a', '#4d7f9b'),
    glints(620, 660, '#fff3cf'),
    foliage(1160, 30, 300, MAPLE),
  ],
  dunes: [
    wash(0, '#e9855a', '#f8c583', '#fdeabf'),
    sun(820, 370, 78, '#fff7df'),
    hills(520, 30, '#eaa55f'),
    hills(620, 52, '#d47f41'),
    at(250, 760, 1, palm('#4a2418')),
    at(350, 780, 0.7, palm('#4a2418')),
    hills(745, 44, '#ad5730'),
    hills(860, 40, '#7c3823'),
  ],
  medina: [
    wash(0, '#4d9bd1', '#bfe0ee', '#fbe9c9'),
    peaks(560, 190, '#f1f4fa'),
    peaks(620, 130, '#9aa7c7'),
    at(760, 780, 1.15, minaret('#cf7a4c', '#7c3823')),
    houses(680, ['#dd8f62', '#c96f47', '#e8a878'], '#b5593a'),
    at(170, 900, 1.9, palm('#23472f')),
  ],
  atlas: [
    wash(0, '#34508f', '#c78fa6', '#fbd0a0'),
    sun(300, 200, 34, '#fff6e4'),
    peaks(520, 260, '#f3dfe0'),
    peaks(630, 210, '#b57f8f'),
    peaks(750, 170, '#82506a'),
    peaks(880, 150, '#48304d'),
  ],
  lights: [
    wash(0, '#060d26', '#0f2b4a', '#17566b'),
    stars(),
    aurora(380, '#9b6bf0'),
    aurora(500, '#4df0ae'),
    peaks(700, 200, '#0d1f38'),
    wash(700, '#1d6b6b', '#07142b'),
    glints(520, 700, '#6bf0bd'),
  ],
  lagoon: [
    wash(0, '#9cc3e0', '#e6eef5', '#fbeadb'),
    sun(880, 300, 46, '#fffaf0'),
    peaks(520, 230, '#7f97b5'),
    peaks(590, 130, '#f4f9fd'),
    peaks(640, 90, '#a5dcec'),
    wash(640, '#6bb0cc', '#1c4f73'),
    glints(880, 640, '#ffffff'),
  ],
  caldera: [
    wash(0, '#4f9fe0', '#bfe1f6', '#f2f8fb'),
    hills(500, 22, '#8a9fc0'),
    wash(510, '#2f86cf', '#12468f'),
    at(250, 640, 0.5, boat('#10305f', '#ffffff')),
    at(1010, 620, 1.25, chapel()),
    at(680, 790, 1.1, chapel()),
  ],
  sailing: [
    wash(0, '#6b4a8f', '#f0806b', '#fdd38a'),
    sun(720, 540, 96, '#fff0c2'),
    wash(580, '#e58a72', '#3d2f66'),
    glints(720, 580, '#ffe6ae'),
    at(400, 700, 1.3, boat('#2a1f45', '#43305f')),
  ],
  rooftops: [
    wash(0, '#62ade3', '#cfe8f6', '#fdf3dc'),
    sun(960, 150, 50, '#fffbe8'),
    wash(400, '#58a3cf', '#2a6ba3'),
    at(980, 470, 0.36, boat('#1b3a5f', '#ffffff')),
    ...[371, 522, 683].map((base) => houses(base, TILED, '#c9552f')),
  ],
};

export type Scene = keyof typeof SCENES;

/** A picture of our own drawing, as a JPEG of this width. */
export function drawPicture(scene: Scene, width: number): Promise<Buffer> {
  const size = `width="${width}" height="${(width * SHEET.height) / SHEET.width}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${SHEET.width} ${SHEET.height}">${SCENES[scene].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
