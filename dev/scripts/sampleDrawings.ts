import { range } from 'es-toolkit';

import { SAMPLE_USERS } from '@/functions/demo/sample/people';
import { SAMPLE_CARDS, type SampleCard } from '@/functions/demo/sample/sampleCards';

export interface Drawing {
  name: string;
  width: number;
  height: number;
  /** SVG elements. */
  content: string;
}

/** The rooms on each side of the corridor, from left to right, with their widths. */
type Floor = Record<'north' | 'south', Record<string, number>>;
type Discipline = 'power' | 'lighting';

const BUILDING_LEFT = 100;
const BUILDING_WIDTH = 1400;
const CORRIDOR_CENTER = 550;
const CORRIDOR_HALF_WIDTH = 70;
const ROOM_DEPTH = 380;

const CLINIC: Floor = {
  north: { 'EXAM 1': 280, 'EXAM 2': 280, 'EXAM 3': 280, OFFICE: 220, 'X-RAY': 340 },
  south: { WAITING: 440, RECEPTION: 320, LAB: 360, ELECTRICAL: 280 },
};
const SCHOOL: Floor = {
  north: { 'ROOM 101': 470, 'ROOM 102': 460, 'ROOM 103': 470 },
  south: { GYM: 760, STORAGE: 340, ELECTRICAL: 300 },
};
const CARD_COLORS: Partial<Record<string, string>> = {
  'First Aid / CPR': '#a22',
  'Aerial Lift': '#165',
  'NFPA 70E': '#638',
  Forklift: '#950',
};

function drawText(x: number, y: number, size: number, text: string, attributes = ''): string {
  return `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${text}</text>`;
}

/** Draws a room whose door wall lies on the x axis. */
function drawRoom(width: number, discipline: Discipline): string {
  const columnCount = Math.round(width / 140);
  const columns = range(columnCount).map((index) => Math.round(((index + 0.5) * width) / columnCount));
  const drawFixture = (x: number, y: number) => `<path d="M${x - 30} ${y}h60v30h-60z l60 30" fill="#fff"/>`;
  const drawReceptacle = (x: number) =>
    `<circle cx="${x}" cy="350" r="11" fill="#fff"/><path d="M${x - 4} 339v36m8 0v-36"/>`;
  const devices =
    discipline === 'lighting'
      ? columns.map(
          (x) =>
            `<path d="M${x} 130v150" stroke-dasharray="8 8"/>${drawFixture(x, 100)}${drawFixture(x, 280)}`,
        )
      : [
          `<path d="M${columns[0]} 350H${width - 24}V-40" stroke-dasharray="8 8"/>`,
          ...columns.map(drawReceptacle),
        ];
  return `
    <path d="M24 0H0V${ROOM_DEPTH}H${width}V0H94" stroke="#333" stroke-width="10"/>
    <path d="M24 0V70A70 70 0 0 0 94 0" stroke="#777" stroke-width="2"/>
    <g stroke="#25a" stroke-width="2">${devices.join('')}</g>`;
}

function drawRoomRow(rooms: Record<string, number>, direction: 1 | -1, discipline: Discipline): string {
  const doorWallY = CORRIDOR_CENTER + direction * CORRIDOR_HALF_WIDTH;
  const labelAttributes =
    'text-anchor="middle" font-weight="bold" stroke="#fff" stroke-width="14" paint-order="stroke"';
  let left = BUILDING_LEFT;
  let content = '';
  for (const [name, width] of Object.entries(rooms)) {
    content += `<g fill="none" transform="translate(${left} ${doorWallY}) scale(1 ${direction})">${drawRoom(width, discipline)}</g>`;
    content += drawText(left + width / 2, doorWallY + direction * 200 + 10, 28, name, labelAttributes);
    left += width;
  }
  return content;
}

function drawPlan(title: string, buildingName: string, floor: Floor, discipline: Discipline): Drawing {
  const content = `
    <g fill="none" stroke="#333">
      <path d="M30 30H1570V1250H30zM30 1090H1570M900 1090V1250" stroke-width="4"/>
      <path d="M${BUILDING_LEFT} 475v150m${BUILDING_WIDTH} 0v-150" stroke-width="2"/>
      <path d="M160 520H1476V580H160" stroke="#25a" stroke-width="2" stroke-dasharray="8 8"/>
    </g>
    ${drawRoomRow(floor.north, -1, discipline)}
    ${drawRoomRow(floor.south, 1, discipline)}
    ${drawText(800, 560, 26, 'CORRIDOR', 'text-anchor="middle" letter-spacing="8"')}
    ${drawText(60, 1160, 44, buildingName, 'font-weight="bold"')}
    ${drawText(60, 1210, 26, 'Example Electric Co. · Sample drawing, not for construction')}
    ${drawText(930, 1186, 44, title, 'font-weight="bold"')}`;
  return { name: title, width: 1600, height: 1280, content };
}

function drawCard({ userId, type, number }: SampleCard): Drawing {
  const holderName = SAMPLE_USERS.find((user) => user.id === userId)?.displayName ?? '';
  const content = `
    <path d="M0 0H640V110H0zM0 380H640V404H0z" fill="${CARD_COLORS[type] ?? '#248'}"/>
    <rect x="32" y="146" width="150" height="190" fill="#dde"/>
    <path d="M47 336a60 66 0 0 1 120 0zM107 188a36 36 0 1 0 .1 0z" fill="#99a"/>
    ${drawText(32, 72, 46, type, 'font-weight="bold" fill="#fff"')}
    ${drawText(210, 186, 38, holderName, 'font-weight="bold"')}
    ${drawText(210, 234, 28, `No. ${number}`)}
    ${drawText(210, 298, 22, 'Example Training Institute')}
    ${drawText(210, 332, 22, 'Sample, not a real credential')}`;
  return { name: number, width: 640, height: 404, content };
}

export const SAMPLE_DRAWINGS: Drawing[] = [
  drawPlan('E-101 Level 1 power', 'Riverside Clinic', CLINIC, 'power'),
  drawPlan('E-201 Level 1 lighting', 'Riverside Clinic', CLINIC, 'lighting'),
  drawPlan('E-110 East wing power', 'Oak Street School', SCHOOL, 'power'),
  ...SAMPLE_CARDS.map(drawCard),
];
