import sharp from "sharp";

import { MATERIAL_GRADIENTS } from "./drawing";
import type { SampleObject } from "./objects/sample-object";

const VIEWS = {
  studio: {
    wallLight: "#f7f6f3",
    wallShade: "#c9c7c2",
    floor: "#e4e2dd",
    zoom: 1,
  },
  gallery: {
    wallLight: "#7f9596",
    wallShade: "#27363b",
    floor: "#6a5c4e",
    zoom: 0.92,
  },
  detail: {
    wallLight: "#f1e6d4",
    wallShade: "#b9a689",
    floor: "#d6c7ae",
    zoom: 2,
  },
};

export type ViewName = keyof typeof VIEWS;

export const VIEW_NAMES = Object.keys(VIEWS) as ViewName[];

function composeScene(
  { shapes, shadowRadius, detailHeight }: SampleObject,
  viewName: ViewName,
  width: number,
): string {
  const { wallLight, wallShade, floor, zoom } = VIEWS[viewName];
  const centerHeight = viewName === "detail" ? detailHeight : 190;
  const [viewWidth, viewHeight] = [900 / zoom, 675 / zoom];

  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}"
      viewBox="${-viewWidth / 2} ${-centerHeight - viewHeight / 2} ${viewWidth} ${viewHeight}">
      ${MATERIAL_GRADIENTS}
      <radialGradient id="wall" cx=".42" cy=".42" r=".62"><stop stop-color="${wallLight}"/><stop offset="1" stop-color="${wallShade}"/></radialGradient>
      <linearGradient id="floor" x2="0" y2="1"><stop stop-color="${wallShade}" stop-opacity="0"/><stop offset=".16" stop-color="${wallShade}" stop-opacity=".7"/><stop offset=".5" stop-color="${floor}"/></linearGradient>
      <radialGradient id="shadow"><stop stop-opacity=".42"/><stop offset=".55" stop-opacity=".22"/><stop offset="1" stop-opacity="0"/></radialGradient>
      <rect x="-550" y="-600" width="1100" height="850" fill="url(#wall)"/>
      <rect x="-550" y="-130" width="1100" height="380" fill="url(#floor)"/>
      <ellipse cx="55" cy="-6" rx="${shadowRadius * 1.4}" ry="44" fill="url(#shadow)" opacity=".7"/>
      <ellipse cy="2" rx="${shadowRadius}" ry="19" fill="url(#shadow)"/>
      ${shapes.join("")}
    </svg>`;
}

/** Renders one view of a sample object as a 4:3 JPEG. */
export function renderStillLife(
  sampleObject: SampleObject,
  viewName: ViewName,
  width = 2000,
): Promise<Buffer> {
  return sharp(Buffer.from(composeScene(sampleObject, viewName, width)))
    .jpeg({ quality: 90 })
    .toBuffer();
}
