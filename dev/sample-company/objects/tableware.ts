import {
  drawBox,
  drawEllipsoid,
  drawLathe,
  drawLine,
  drawShape,
  drawTube,
  repeatShape,
  transformShapes,
} from "../drawing";
import type { SampleObject } from "./sample-object";

function drawBlossom(transform: string): string {
  const petals = repeatShape(8, index =>
    transformShapes(
      `rotate(${index * 45})`,
      '<ellipse cy="-22" rx="8" ry="15" fill="#27479e" opacity=".85"/>',
    ),
  );
  return transformShapes(transform, petals, '<circle r="6" fill="#172d70"/>');
}

function drawCandlestick(centerX: number): string {
  return [
    drawLathe("cream", "280:13 400:12 408:3", centerX),
    drawLine("#333", 2, `M${centerX} -408v-10`),
    drawLathe(
      "brass",
      "0:68 12:70 20:52 36:44 48:12 70:12 84:34 98:10 120:12 170:30 196:10 210:10 220:30 230:9 242:22 276:21 282:42 290:38",
      centerX,
    ),
  ].join("");
}

export const TABLEWARE = {
  teapot: {
    title: "Brown Clay Teapot with Domed Lid",
    description:
      "Small unglazed teapot in dark reddish-brown clay, with a round body, curved spout, loop handle and domed lid. Condition: no chips visible in the photos; base not shown.",
    estimateLow: 60,
    shadowRadius: 170,
    detailHeight: 210,
    shapes: [
      drawTube("clay", 26, "M-120 -190C-260 -250 -270 -70 -125 -70"),
      drawShape(
        "clay",
        "M120 -60C220 -70 205 -170 258 -218L226 -226C180 -195 190 -150 125 -150Z",
      ),
      drawLathe("clay", "0:88 24:84"),
      drawEllipsoid("clay", [0, -128], 158, 122),
      drawEllipsoid("black", [0, -232], 82, 16),
      drawShape("clay", "M-80 -236C-60 -286 60 -286 80 -236Q0 -208 -80 -236Z"),
      drawEllipsoid("clay", [0, -288], 21),
      drawLine("#00000033", 2, "M-156 -140Q0 -96 156 -140"),
    ],
  },
  vase: {
    title: "Red Glazed Bottle Vase",
    description:
      "Bottle-form vase with a glossy oxblood-colored glaze, a full body and a slender neck with a pale lip, on a turned wood stand. Condition: glaze appears even; underside not shown.",
    estimateLow: 120,
    shadowRadius: 120,
    detailHeight: 310,
    shapes: [
      drawLathe("walnut", "0:84 10:86 16:68 28:74"),
      drawLathe(
        "red",
        "26:54 50:86 120:132 190:100 240:30 330:22 390:26 412:42",
      ),
      drawEllipsoid("cream", [0, -412], 42, 8),
      drawEllipsoid("black", [0, -412], 31, 4),
      drawLine("#ffffff55", 7, "M-62 -170Q-82 -135 -74 -100"),
    ],
  },
  gingerJar: {
    title: "Blue and White Covered Ginger Jar",
    description:
      "High-shouldered white jar painted in blue with blossoms and scrolling stems between banded borders, with a matching domed cover. Condition: no cracks visible; rim under the cover not shown.",
    estimateLow: 150,
    shadowRadius: 140,
    detailHeight: 190,
    shapes: [
      drawLathe(
        "porcelain",
        "0:84 20:80 110:128 220:158 292:112 306:58 330:58",
      ),
      drawLine("#27479e", 9, "M-84 -30Q0 -10 84 -30M-112 -272Q0 -250 112 -272"),
      drawLine(
        "#27479e",
        2.5,
        "M-93 -48Q0 -27 93 -48M-129 -256Q0 -232 129 -256M-125 -150C-80 -70 -50 -110 -48 -160S20 -240 48 -165S100 -90 125 -150",
      ),
      drawBlossom("translate(0 -135) scale(1.15)"),
      drawBlossom("translate(-98 -185) scale(.75 1)"),
      drawBlossom("translate(98 -185) scale(.75 1)"),
      drawLathe("porcelain", "316:78 326:72 362:62 378:10"),
      drawLine("#27479e", 6, "M-69 -326Q0 -312 69 -326"),
      drawEllipsoid("cobalt", [0, -390], 16),
    ],
  },
  candlesticks: {
    title: "Pair of Brass-Tone Baluster Candlesticks",
    description:
      "Two matching turned candlesticks with knopped baluster stems, wide drip pans and stepped round feet, shown with candles. Condition: bright finish with no dents visible; undersides not shown.",
    estimateLow: 40,
    shadowRadius: 200,
    detailHeight: 210,
    shapes: [drawCandlestick(-90), drawCandlestick(90)],
  },
  kettle: {
    title: "Copper-Tone Gooseneck Kettle",
    description:
      "Flat-bottomed kettle with a riveted body, gooseneck spout, knopped lid and a tall handle with a wood grip. Condition: polished, with no dents visible; interior not shown.",
    estimateLow: 50,
    shadowRadius: 190,
    detailHeight: 240,
    shapes: [
      drawTube("brass", 13, "M-100 -190C-150 -390 150 -390 100 -190"),
      drawBox("walnut", [-58, -353, 116, 30], 14),
      drawShape(
        "copper",
        "M130 -40C250 -50 195 -190 262 -212L250 -230C165 -215 200 -110 130 -112Z",
      ),
      drawLathe("copper", "0:152 14:160 110:156 190:120 214:66"),
      drawLine("#4e1f0e88", 3, "M-156 -28Q0 4 156 -28"),
      repeatShape(9, index =>
        drawEllipsoid(
          "brass",
          [(index - 4) * 34, -28 - (index - 4) ** 2 * 0.8],
          4,
        ),
      ),
      drawLathe("copper", "208:78 218:74 238:50 246:8"),
      drawEllipsoid("brass", [0, -258], 16),
    ],
  },
} satisfies Record<string, SampleObject>;
