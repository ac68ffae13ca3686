import { FURNISHINGS } from "./furnishings";
import { INSTRUMENTS } from "./instruments";
import { TABLEWARE } from "./tableware";

export const SAMPLE_OBJECTS = { ...FURNISHINGS, ...INSTRUMENTS, ...TABLEWARE };

export type SampleObjectName = keyof typeof SAMPLE_OBJECTS;
