import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import {
  DONUT_COLORS,
  DONUT_VIEW_SIZE,
  DOUGH_RADIUS,
  DOUGH_THICKNESS,
  GLAZE_PATH,
  SHADOW_OFFSET,
  SPRINKLE_THICKNESS,
  SPRINKLES,
} from '@/components/donut/donutGeometry';
import { GRADIENTS } from '@/theme/colors';

const IMAGE_SIZE = 1024;
const FULL_SIZE = `width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"`;

/** Android masks an adaptive icon to a shape that always contains the middle 61%. */
const ADAPTIVE_ICON_FRACTION = 0.54;

function drawRing(color: string, offsetY = 0): string {
  return `<circle cy="${offsetY}" r="${DOUGH_RADIUS}" fill="none" stroke="${color}" stroke-width="${DOUGH_THICKNESS}"/>`;
}

function drawSprinkles(colorOverride?: string): string {
  return SPRINKLES.map(
    ({ path, color }) =>
      `<path d="${path}" stroke="${colorOverride ?? color}" stroke-width="${SPRINKLE_THICKNESS}" stroke-linecap="round"/>`,
  ).join('');
}

function centerDrawing(drawing: string, sizeFraction: number): string {
  const scale = (IMAGE_SIZE * sizeFraction) / DONUT_VIEW_SIZE;
  return `<g transform="translate(${IMAGE_SIZE / 2} ${IMAGE_SIZE / 2}) scale(${scale})">${drawing}</g>`;
}

function writeImage(name: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${FULL_SIZE}>${content}</svg>`;
  writeFileSync(`assets/${name}.png`, new Resvg(svg).render().asPng());
}

const [startColor, endColor] = GRADIENTS.sale.stops;
const background = `
  <linearGradient id="gradient" x2="1" y2="1">
    <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
  </linearGradient>
  <rect ${FULL_SIZE} fill="url(#gradient)"/>`;

const donut = [
  drawRing(DONUT_COLORS.shadow, SHADOW_OFFSET),
  drawRing(DONUT_COLORS.dough),
  `<path d="${GLAZE_PATH}" fill="${DONUT_COLORS.strawberry}" fill-rule="evenodd"/>`,
  drawSprinkles(),
].join('');

const silhouette = [
  drawRing('white'),
  `<path d="${GLAZE_PATH}" fill="none" stroke="black" stroke-width="2"/>`,
  drawSprinkles('black'),
].join('');

writeImage('icon', background + centerDrawing(donut, 0.78));
writeImage('splash-icon', centerDrawing(donut, 1));
writeImage('adaptive-icon-background', background);
writeImage('adaptive-icon-foreground', centerDrawing(donut, ADAPTIVE_ICON_FRACTION));
writeImage(
  'adaptive-icon-monochrome',
  `<mask id="shape">${centerDrawing(silhouette, ADAPTIVE_ICON_FRACTION)}</mask><rect ${FULL_SIZE} mask="url(#shape)"/>`,
);
