import {
  drawBox,
  drawDial,
  drawEllipsoid,
  drawLens,
  drawLine,
  drawShape,
  drawTube,
  mirrorShapes,
  repeatShape,
  transformShapes,
} from "../drawing";
import type { SampleObject } from "./sample-object";

export const INSTRUMENTS = {
  camera: {
    title: "35mm Rangefinder Camera with Fixed Lens",
    description:
      "Film camera with a silver-tone top plate, black covering, twin finder windows and a coated lens. Condition: covering appears complete; shutter and meter untested.",
    estimateLow: 90,
    shadowRadius: 270,
    detailHeight: 160,
    shapes: [
      drawBox("steel", [-205, -300, 64, 26]),
      drawBox("steel", [140, -304, 70, 30]),
      drawBox("steel", [92, -296, 20, 22]),
      repeatShape(10, index =>
        drawLine(
          "#41464d",
          1.5,
          `M${146 + index * 6.4} -300v20M${-200 + index * 6} -297v18`,
        ),
      ),
      drawBox("steel", [-235, -278, 470, 278], 16),
      drawBox("black", [-235, -192, 470, 168]),
      drawBox("black", [118, -258, 84, 48], 6),
      drawBox("cobalt", [128, -251, 64, 33]),
      drawBox("black", [-170, -250, 40, 32], 5),
      drawTube("steel", 9, "M-160 -140l-12 62"),
      drawEllipsoid("steel", [-160, -140], 14),
      drawEllipsoid("black", [4, -122], 116),
      drawLens([0, -128], 108),
    ],
  },
  typewriter: {
    title: "Black Portable Typewriter",
    description:
      "Manual typewriter in gloss black with three rows of round keys, twin ribbon spools and a bright carriage return lever. Condition: all keys appear present; untested.",
    estimateLow: 80,
    shadowRadius: 280,
    detailHeight: 130,
    shapes: [
      drawBox("porcelain", [-125, -392, 250, 160], 1),
      repeatShape(4, index =>
        drawLine(
          "#55555588",
          2.5,
          `M-95 ${-355 + index * 17}h${190 - (index % 3) * 36}`,
        ),
      ),
      drawTube("black", 42, "M-215 -250H215"),
      mirrorShapes(drawBox("steel", [232, -274, 22, 48], 8)),
      drawTube("steel", 6, "M-200 -262H200M-205 -262l-60 -34h-24"),
      drawShape(
        "black",
        "M-180 -232H180q20 0 24 24L244 -20q2 20 -20 20H-224q-22 0 -20 -20L-204 -208q4 -24 24 -24z",
      ),
      repeatShape(19, index =>
        transformShapes(
          `translate(0 -236) rotate(${(index - 9) * 8})`,
          drawLine("#a3aab3", 2, "M0 22v54"),
        ),
      ),
      mirrorShapes(drawEllipsoid("steel", [136, -228], 44, 13)),
      repeatShape(3, rowIndex =>
        repeatShape(10 + rowIndex, keyIndex => {
          const x = (keyIndex - (9 + rowIndex) / 2) * 36;
          const y = -130 + rowIndex * 34;
          return (
            drawEllipsoid("steel", [x, y], 15, 13) +
            drawEllipsoid("cream", [x, y - 1], 11.5, 9.5)
          );
        }),
      ),
      drawBox("steel", [-125, -34, 250, 13], 6),
    ],
  },
  radio: {
    title: "Cathedral Style Tabletop Radio",
    description:
      "Arched wood-cased radio with a fretwork speaker grille over pale cloth, a round tuning dial and two knobs. Condition: grille cloth appears intact; untested and chassis not shown.",
    estimateLow: 120,
    shadowRadius: 220,
    detailHeight: 160,
    shapes: [
      drawShape(
        "walnut",
        "M-165 -20V-220C-165 -350 -70 -410 0 -414C70 -410 165 -350 165 -220V-20Z",
      ),
      drawShape(
        "oak",
        "M-146 -24V-220C-146 -336 -62 -390 0 -394C62 -390 146 -336 146 -220V-24Z",
      ),
      drawShape(
        "cream",
        "M-108 -170V-225C-108 -310 -50 -354 0 -358C50 -354 108 -310 108 -225V-170Z",
      ),
      mirrorShapes(
        drawTube(
          "walnut",
          9,
          "M0 -170V-358C50 -354 108 -310 108 -225V-170H0M26 -170Q26 -280 60 -336M58 -170Q62 -240 100 -270",
        ),
      ),
      drawEllipsoid("brass", [0, -104], 44),
      drawDial([0, -104], 35),
      mirrorShapes(drawEllipsoid("walnut", [96, -76], 22)),
      drawBox("walnut", [-180, -28, 360, 28], 7),
    ],
  },
  alarmClock: {
    title: "Yellow Twin-Bell Alarm Clock",
    description:
      "Round alarm clock in bright yellow with two bells, a wire handle, a cream dial and splayed peg feet. Condition: paint shows no chips; untested.",
    estimateLow: 20,
    shadowRadius: 160,
    detailHeight: 240,
    shapes: [
      drawTube(
        "steel",
        8,
        "M-96 -352C-80 -440 80 -440 96 -352M0 -300v-44m-14 0h28",
      ),
      mirrorShapes(
        drawTube("steel", 14, "M76 -60L112 -4"),
        transformShapes(
          "translate(84 -310) rotate(28)",
          drawTube("steel", 10, "M0 30V-58"),
          drawShape("yellow", "M-68 4C-68 -68 68 -68 68 4Z"),
        ),
      ),
      drawEllipsoid("yellow", [0, -166], 146),
      drawEllipsoid("steel", [0, -166], 124),
      drawDial([0, -166], 116),
    ],
  },
  trumpet: {
    title: "Brass-Tone Three-Valve Trumpet on Stand",
    description:
      "Trumpet with three piston valves, pale finger buttons and a silver-tone mouthpiece, on a wood display stand. Condition: no dents visible; valves untested and no case shown.",
    estimateLow: 140,
    shadowRadius: 220,
    detailHeight: 220,
    shapes: [
      drawTube("black", 10, "M-40 -20V-130"),
      drawBox("walnut", [-170, -24, 300, 24], 6),
      drawTube("brass", 15, "M60 -250H-190C-262 -250 -262 -146 -190 -146H-60"),
      drawShape(
        "brass",
        "M40 -259C200 -262 262 -272 300 -338V-162C262 -228 200 -238 40 -241Z",
      ),
      drawEllipsoid("brass", [300, -250], 17, 89),
      drawEllipsoid("walnut", [303, -250], 9, 66),
      drawTube(
        "brass",
        14,
        "M-280 -226H130C194 -226 194 -140 130 -140H0M0 -176H96c26 0 26 -26 0 -26H0",
      ),
      drawShape("steel", "M-270 -232h-36l-22 -12v36l22 -12h36z"),
      repeatShape(3, index => {
        const x = -80 + index * 40;
        return (
          drawTube("steel", 7, `M${x} -280v-32`) +
          drawTube("brass", 26, `M${x} -272V-124`) +
          drawEllipsoid("porcelain", [x, -316], 15, 6)
        );
      }),
    ],
  },
} satisfies Record<string, SampleObject>;
