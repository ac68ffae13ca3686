// SVG primitives for the sample objects. The origin is the middle of the floor
// line, and an object extends upward (negative y) by at most about 420 units.

/** Shadow, base and highlight color of each material. */
const MATERIALS = {
  brass: ["#5a3d0c", "#c0922f", "#fbeeb0"],
  copper: ["#4e1f0e", "#b55f33", "#ffd2b0"],
  steel: ["#41464d", "#a3aab3", "#ffffff"],
  black: ["#060708", "#1d2024", "#5c626b"],
  clay: ["#2b120c", "#6b3322", "#b9795c"],
  red: ["#3d0507", "#a5161b", "#f58a78"],
  green: ["#05281a", "#146c43", "#8fe0ae"],
  cobalt: ["#0a1547", "#1f3f9e", "#87a6f2"],
  porcelain: ["#9aa3b0", "#e9edf2", "#ffffff"],
  cream: ["#b5a67f", "#f0e6c8", "#fffdf2"],
  yellow: ["#8a5f02", "#f0b90f", "#fff3a8"],
  walnut: ["#27150a", "#5c361b", "#96653a"],
  oak: ["#5b3a17", "#a9763a", "#dcb074"],
  leather: ["#4d250e", "#9c5525", "#d99558"],
} as const;

type Material = keyof typeof MATERIALS;
type Point = [x: number, y: number];
type Box = [x: number, y: number, width: number, height: number];

function formatStops(stops: [offset: number, color: string][]): string {
  return stops
    .map(
      ([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`,
    )
    .join("");
}

/** Cylindrical, spherical and planar shading for each material, lit from the upper left. */
export const MATERIAL_GRADIENTS: string = Object.entries(MATERIALS)
  .map(
    ([name, [shadow, base, highlight]]) => `
      <linearGradient id="${name}-cylinder">${formatStops([
        [0, shadow],
        [0.14, base],
        [0.3, highlight],
        [0.48, base],
        [0.92, shadow],
        [1, base],
      ])}</linearGradient>
      <radialGradient id="${name}-sphere" cx=".34" cy=".28" r=".82">${formatStops(
        [
          [0, highlight],
          [0.4, base],
          [1, shadow],
        ],
      )}</radialGradient>
      <linearGradient id="${name}-plane" x1="-.3" y1="-.5" x2="1.1" y2="1.6">${formatStops(
        [
          [0, highlight],
          [0.5, base],
          [1, shadow],
        ],
      )}</linearGradient>`,
  )
  .join("");

export function drawBox(
  material: Material,
  [x, y, width, height]: Box,
  radius = 3,
): string {
  const [shadow, , highlight] = MATERIALS[material];
  const size = `width="${width}" height="${height}" rx="${radius}"`;
  return `
    <rect x="${x + 1}" y="${y + 3}" ${size} opacity=".25"/>
    <rect x="${x}" y="${y}" ${size} fill="url(#${material}-${radius > 16 ? "sphere" : "plane"})" stroke="${shadow}" stroke-opacity=".7"/>
    <path d="M${x + radius} ${y + 1.5}h${width - 2 * radius}" stroke="${highlight}" stroke-width="1.5" opacity=".5"/>`;
}

export function drawEllipsoid(
  material: Material,
  [x, y]: Point,
  radiusX: number,
  radiusY = radiusX,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="url(#${material}-sphere)"/>`;
}

export function drawShape(material: Material, path: string): string {
  return `<path d="${path}" fill="url(#${material}-sphere)"/>`;
}

export function drawLine(color: string, width: number, path: string): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawTube(
  material: Material,
  width: number,
  path: string,
): string {
  const [shadow, base, highlight] = MATERIALS[material];
  const drawLayer = (color: string, widthRatio: number): string => {
    const offset = (widthRatio - 1) * width * 0.22;
    return transformShapes(
      `translate(${offset} ${offset})`,
      drawLine(color, width * widthRatio, path),
    );
  };
  return (
    drawLayer(shadow, 1) +
    drawLayer(`${base}99`, 0.82) +
    drawLayer(base, 0.6) +
    drawLayer(`${highlight}55`, 0.36) +
    drawLayer(`${highlight}99`, 0.14)
  );
}

/** Draws a solid of revolution from a bottom-up `profile` of "height:radius" pairs. */
export function drawLathe(
  material: Material,
  profile: string,
  centerX = 0,
): string {
  const rings = profile
    .split(" ")
    .map(pair => pair.split(":").map(Number) as Point);
  const traceSide = (sideRings: Point[], direction: number): string =>
    sideRings
      .map(([height, radius], index) => {
        const [nextHeight, nextRadius] = sideRings[index + 1] ?? [
          height,
          radius,
        ];
        const point = `${centerX + direction * radius} ${-height}`;
        const midpoint = `${centerX + (direction * (radius + nextRadius)) / 2} ${-(height + nextHeight) / 2}`;
        return index === 0 ? point : `Q${point} ${midpoint}`;
      })
      .join("");
  const [baseHeight, baseRadius] = rings[0] ?? [0, 0];
  const baseArc = `Q${centerX} ${baseRadius * 0.22 - baseHeight} ${centerX + baseRadius} ${-baseHeight}`;
  return `<path d="M${traceSide(rings, 1)}L${traceSide(rings.toReversed(), -1)}${baseArc}" fill="url(#${material}-cylinder)"/>`;
}

export function transformShapes(
  transform: string,
  ...shapes: string[]
): string {
  return `<g transform="${transform}">${shapes.join("")}</g>`;
}

/** Draws `shapes` and their reflection across the vertical axis. */
export function mirrorShapes(...shapes: string[]): string {
  return shapes.join("") + transformShapes("scale(-1 1)", ...shapes);
}

export function repeatShape(
  count: number,
  drawItem: (index: number) => string,
): string {
  return Array.from({ length: count }, (_item, index) => drawItem(index)).join(
    "",
  );
}

export function drawLens([x, y]: Point, radius: number): string {
  return transformShapes(
    `translate(${x} ${y}) scale(${radius / 50})`,
    drawEllipsoid("steel", [0, 0], 50),
    drawEllipsoid("black", [0, 0], 44),
    '<circle r="35" fill="#05060a" stroke="#8a9099" stroke-width="1.5"/>',
    `<g opacity=".6">${drawEllipsoid("cobalt", [0, 0], 27)}</g>`,
    '<circle r="11" opacity=".8"/>',
    drawLine("#ffffffaa", 3, "M-19 -8A21 21 0 0 1 -7 -20"),
  );
}

export function drawDial([x, y]: Point, radius: number): string {
  return transformShapes(
    `translate(${x} ${y}) scale(${radius / 100})`,
    '<circle r="100" fill="#f8f4e6" stroke="#00000044" stroke-width="5"/>',
    repeatShape(60, minute =>
      transformShapes(
        `rotate(${minute * 6})`,
        minute % 5 === 0
          ? drawLine("#222", 4.5, "M0 -88v18")
          : drawLine("#555", 1, "M0 -89v6"),
      ),
    ),
    drawLine("#111", 6, "M0 0L-42 -28"),
    drawLine("#111", 4, "M0 0L62 -40"),
    drawEllipsoid("brass", [0, 0], 7),
  );
}
