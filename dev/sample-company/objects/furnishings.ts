import {
  drawBox,
  drawDial,
  drawEllipsoid,
  drawLathe,
  drawLine,
  drawShape,
  drawTube,
  mirrorShapes,
  repeatShape,
} from "../drawing";
import type { SampleObject } from "./sample-object";

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6f9fc0"/><stop offset=".7" stop-color="#f6d9a0"/></linearGradient>
  <path d="M-205 -335h410v290h-410z" fill="url(#sky)"/>
  <circle cx="70" cy="-215" r="24" fill="#fff4cf"/>
  <path d="M-170 -280q25 -26 55 -8q35 -14 50 12zM60 -292q30 -20 52 -4q28 -8 44 10z" fill="#fff" opacity=".6"/>
  <path d="M-205 -190l70 -52l62 44l50 -22l90 52l70 -34l68 30v127h-410z" fill="#76879b"/>
  <path d="M-205 -160q110 -40 220 0t190 -6v121h-410z" fill="#6c8248"/>
  <path d="M10 -158q-70 34 10 56t-40 57h170q-20 -50 -90 -70t-34 -40z" fill="#b7d3dc"/>
  <path d="M-205 -110q90 -24 170 65h-170z" fill="#42582d"/>`;

export const FURNISHINGS = {
  sofa: {
    title: "Tan Leather-Look Three-Seat Sofa",
    description:
      "Mid-century style sofa in tan upholstery, with three buttoned back cushions, three seat cushions, padded arms and tapered wood legs. Condition: no tears visible from the front; back not shown.",
    estimateLow: 600,
    shadowRadius: 360,
    detailHeight: 190,
    shapes: [
      mirrorShapes(drawShape("walnut", "M255 -60h28l10 62h-12z")),
      drawBox("leather", [-290, -262, 580, 190], 26),
      repeatShape(3, index =>
        drawBox("leather", [-264 + index * 177, -284, 174, 150], 30),
      ),
      repeatShape(6, index =>
        drawEllipsoid("walnut", [-221 + index * 88.5, -222], 5),
      ),
      drawBox("leather", [-300, -96, 600, 46], 12),
      repeatShape(3, index =>
        drawBox("leather", [-266 + index * 178, -152, 176, 60], 22),
      ),
      drawBox("leather", [-322, -204, 60, 154], 24),
      drawBox("leather", [262, -204, 60, 154], 24),
    ],
  },
  chair: {
    title: "Windsor Style Bow-Back Side Chair",
    description:
      "Side chair with a bent hoop back over seven spindles, a shaped plank seat and splayed legs joined by stretchers. Condition: all spindles present; joints and underside not shown.",
    estimateLow: 100,
    shadowRadius: 150,
    detailHeight: 260,
    shapes: [
      mirrorShapes(drawTube("walnut", 13, "M52 -180L78 -22")),
      drawTube("oak", 10, "M-92 -78H92"),
      mirrorShapes(
        drawTube("oak", 16, "M74 -175L112 0"),
        drawEllipsoid("oak", [88, -112], 12, 20),
      ),
      repeatShape(7, index =>
        drawTube(
          "oak",
          7,
          `M${(index - 3) * 19} -196L${(index - 3) * 27} ${-424 + (index - 3) ** 2 * 4.4}`,
        ),
      ),
      drawTube(
        "oak",
        14,
        "M-78 -196C-135 -380 -80 -426 0 -426S135 -380 78 -196",
      ),
      drawEllipsoid("walnut", [0, -178], 116, 22),
      drawEllipsoid("oak", [0, -188], 117, 21),
    ],
  },
  chest: {
    title: "Four-Drawer Chest with Bail Pulls",
    description:
      "Chest in a warm oak-colored finish, with a molded top, four long drawers with brass-tone bail pulls and escutcheons, and bracket feet. Condition: hardware complete; interior and back not shown.",
    estimateLow: 300,
    shadowRadius: 260,
    detailHeight: 290,
    shapes: [
      mirrorShapes(drawShape("walnut", "M206 -44v46h-38q-4 -30 -44 -46z")),
      drawBox("walnut", [-198, -372, 396, 330]),
      drawBox("oak", [-214, -390, 428, 20], 7),
      drawBox("oak", [-208, -56, 416, 16], 5),
      repeatShape(4, index => {
        const top = -360 + index * 76;
        const pull =
          drawEllipsoid("brass", [105, top + 30], 27, 11) +
          drawTube("brass", 5, `M86 ${top + 31}q19 32 38 0`);
        const grain = drawLine(
          "#5b3a1730",
          1.5,
          `M-176 ${top + 14}q90 9 170 1t180 3M-176 ${top + 52}q120 -9 200 0t150 -2`,
        );
        return (
          drawBox("oak", [-184, top, 368, 67]) +
          grain +
          mirrorShapes(pull) +
          drawEllipsoid("brass", [0, top + 26], 6, 10)
        );
      }),
    ],
  },
  lamp: {
    title: "Banker's Style Desk Lamp with Green Shade",
    // "Antique" is deliberate: it makes one sample lot show Check wording.
    description:
      "Antique desk lamp with a green glass shade in a brass-tone yoke, a turned column, a stepped round base and a pull chain. Condition: shade shows no chips; wiring untested.",
    estimateLow: 80,
    shadowRadius: 160,
    detailHeight: 280,
    shapes: [
      drawTube(
        "brass",
        11,
        "M-178 -330h-16v50q0 56 56 56H138q56 0 56 -56v-50h-16",
      ),
      drawLathe(
        "brass",
        "0:112 14:114 22:90 40:80 54:16 80:14 100:32 124:12 200:11 214:24 228:14",
      ),
      drawEllipsoid("cream", [0, -288], 150, 16),
      repeatShape(14, index =>
        drawEllipsoid("brass", [84, -280 + index * 8], index === 13 ? 8 : 3.5),
      ),
      drawShape(
        "green",
        "M-180 -290C-182 -370 -160 -396 -120 -396H120C160 -396 182 -370 180 -290Z",
      ),
      drawTube("brass", 6, "M-180 -290H180"),
      drawLine("#ffffff55", 6, "M-130 -374H40"),
    ],
  },
  painting: {
    title: "River Landscape in a Gold-Tone Frame",
    description:
      "Landscape of a winding river below distant hills at sunset, with a tree at left, in a stepped and beaded gold-tone frame. No signature is visible. Condition: colors appear bright; reverse not shown.",
    estimateLow: 200,
    shadowRadius: 290,
    detailHeight: 200,
    shapes: [
      drawBox("brass", [-250, -380, 500, 380]),
      drawBox("walnut", [-232, -362, 464, 344]),
      drawBox("brass", [-226, -356, 452, 332]),
      repeatShape(
        30,
        index =>
          drawEllipsoid("brass", [-240 + index * 16.55, -371], 5) +
          drawEllipsoid("brass", [-240 + index * 16.55, -9], 5),
      ),
      LANDSCAPE,
      drawTube("walnut", 9, "M-135 -98q6 -50 -2 -90"),
      '<g fill="#34502c"><circle cx="-160" cy="-195" r="30"/><circle cx="-112" cy="-198" r="31"/><circle cx="-138" cy="-226" r="34" fill="#456436"/></g>',
    ],
  },
  mantelClock: {
    title: "Tambour Mantel Clock in a Dark Wood Case",
    description:
      "Hump-back mantel clock with a cream dial, baton markers and a brass-tone bezel, on a molded base with bun feet. Condition: case shows no losses; movement untested and key not shown.",
    estimateLow: 70,
    shadowRadius: 310,
    detailHeight: 170,
    shapes: [
      mirrorShapes(drawEllipsoid("brass", [225, -8], 24, 11)),
      drawShape(
        "walnut",
        "M-262 -40v-34C-130 -84 -170 -304 0 -304S130 -84 262 -74v34z",
      ),
      drawLine(
        "#dcb07466",
        2,
        "M-240 -60C-112 -76 -158 -290 0 -290S112 -76 240 -60",
      ),
      drawBox("walnut", [-278, -44, 556, 30], 8),
      drawEllipsoid("brass", [0, -172], 98),
      drawDial([0, -172], 84),
    ],
  },
} satisfies Record<string, SampleObject>;
