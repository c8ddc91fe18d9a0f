import {lightFormat} from 'date-fns/lightFormat';
import {type CalendarDate, toLocalDate} from '../../domain/calendarDate';
import type {DocumentType} from '../../domain/documents/document';
import {type CanvasContext, createCanvasContext} from './canvas';
import type {SampleDocument} from './documents';

/** The proportions of an ID-1 card. */
const CARD = {width: 1284, height: 810};
const HEADER_HEIGHT = 160;
const MARGIN = 60;
const INK = '#1A211C';
const FONTS = ['Figtree-Regular', 'Figtree-SemiBold', 'Figtree-Bold'];

const DESIGNS: Record<DocumentType, {heading: string; color: string}> = {
  licence: {heading: 'LICENCIA DE CAZA', color: '#34694A'},
  insurance: {heading: 'SEGURO DE CAZA', color: '#8A3A30'},
  groundPermit: {heading: 'PERMISO DE COTO', color: '#55672B'},
  weaponLicence: {heading: 'LICENCIA DE ARMAS', color: '#44505C'},
  weaponGuide: {heading: 'GUÍA DE PERTENENCIA', color: '#6E5A30'},
  idCard: {heading: 'DOCUMENTO NACIONAL DE IDENTIDAD', color: '#574F75'},
  federation: {heading: 'TARJETA FEDERATIVA', color: '#26666B'},
  hunterExam: {heading: 'EXAMEN DEL CAZADOR', color: '#7A4A66'},
  other: {heading: 'DOCUMENTO', color: '#5A645C'},
};
const OTHER_REGION_COLOR = '#2D5E80';

const CONDITIONS = [
  'Este documento es personal e intransferible.',
  'Debe presentarse a requerimiento de los agentes.',
  'Respete las vedas y las zonas de seguridad.',
  'Ejemplar ficticio, sin ningún valor oficial.',
];

function formatDate(date: CalendarDate): string {
  return lightFormat(toLocalDate(date), 'dd/MM/yyyy');
}

function drawContours(context: CanvasContext): void {
  context.strokeStyle = '#E2DEC9';
  context.lineWidth = 3;
  for (let radius = 60; radius < 1300; radius += 62) {
    context.beginPath();
    for (let degrees = 0; degrees <= 360; degrees += 2) {
      const angle = (degrees * Math.PI) / 180;
      const distance =
        radius *
        (1 +
          0.12 * Math.sin(3 * angle + radius / 260) +
          0.05 * Math.sin(7 * angle));
      context.lineTo(
        980 + distance * Math.cos(angle),
        360 + 0.7 * distance * Math.sin(angle),
      );
    }
    context.stroke();
  }
}

/** A decorative square that suggests a QR code and encodes nothing. */
function drawCode(context: CanvasContext): void {
  context.save();
  context.translate(960, 470);
  context.fillStyle = context.strokeStyle = '#3C3F3D';
  context.lineWidth = 22;
  for (const [x, y] of [
    [0, 0],
    [140, 0],
    [0, 140],
  ]) {
    context.strokeRect(x + 11, y + 11, 98, 98);
    context.fillRect(x + 44, y + 44, 32, 32);
  }
  for (const [column, row] of [
    [0, 0],
    [1, 0],
    [3, 0],
    [0, 1],
    [2, 1],
    [3, 1],
    [0, 2],
    [1, 3],
    [3, 3],
  ]) {
    context.fillRect(140 + column * 30, 140 + row * 30, 30, 30);
  }
  context.restore();
}

function drawText(
  context: CanvasContext,
  text: string,
  font: string,
  y: number,
): void {
  context.font = font;
  context.fillText(text, MARGIN, y, CARD.width - 2 * MARGIN);
}

function drawFront(context: CanvasContext, sample: SampleDocument): void {
  const labelFont = '34px Figtree-Regular';
  const valueFont = '54px Figtree-SemiBold';
  drawText(context, sample.authority, '44px Figtree-SemiBold', 240);
  drawText(context, 'TITULAR', labelFont, 325);
  drawText(context, sample.holderName.toUpperCase(), valueFont, 390);
  drawText(
    context,
    sample.type === 'insurance' ? 'PÓLIZA' : 'NÚMERO',
    labelFont,
    475,
  );
  drawText(context, sample.number, valueFont, 540);
  if (sample.issueDate) {
    drawText(
      context,
      `Fecha de expedición ${formatDate(sample.issueDate)}`,
      '42px Figtree-Regular',
      645,
    );
  }
  const lastLine = sample.expiryDate
    ? `Válida hasta ${formatDate(sample.expiryDate)}`
    : sample.title;
  drawText(context, lastLine, valueFont, 730);
  drawCode(context);
}

export async function drawDocument(
  sample: SampleDocument,
  side: 'front' | 'back',
): Promise<OffscreenCanvas> {
  await Promise.all(FONTS.map(font => document.fonts.load(`16px ${font}`)));
  const {heading, color} = DESIGNS[sample.type];
  const context = createCanvasContext(CARD);
  context.fillStyle = '#F3F0E1';
  context.fillRect(0, 0, CARD.width, CARD.height);
  drawContours(context);

  context.fillStyle = sample.region === 'ES-EX' ? OTHER_REGION_COLOR : color;
  context.fillRect(0, 0, CARD.width, HEADER_HEIGHT);
  context.fillStyle = '#FFFFFF';
  context.letterSpacing = '4px';
  const title = side === 'front' ? heading : 'CONDICIONES';
  drawText(
    context,
    title,
    `${title.length > 20 ? 42 : 64}px Figtree-Bold`,
    100,
  );
  context.font = '36px Figtree-Bold';
  context.fillText('MUESTRA', 1030, 94);

  context.letterSpacing = '0px';
  context.fillStyle = INK;
  if (side === 'front') {
    drawFront(context, sample);
  } else {
    CONDITIONS.forEach((line, index) =>
      drawText(context, line, '48px Figtree-Regular', 310 + index * 120),
    );
  }
  return context.canvas;
}
