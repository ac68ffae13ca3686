import fc from "fast-check";

import { type Role, roleSchema } from "@lotwright/core/permissions";

import type { NetworkState } from "../testing/test-device";

export const DEVICE_ROLES: Role[] = [
  "admin",
  "cataloger",
  "cataloger",
  "cataloger",
  "photographer",
];

const STEP_COUNT = 24;
const NETWORK_STATE_COUNT = 61;
const ACTIONS = [
  "createLot",
  "editTitle",
  "editReserve",
  "addPhoto",
  "changeRole",
  "restart",
  "sync",
] as const;

export type Step = {
  action: (typeof ACTIONS)[number];
  deviceIndex: number;
  lotIndex: number;
  role: Role;
};

type Plan = {
  steps: Step[];
  /** The fate of successive requests, repeated cyclically. */
  networkStates: NetworkState[];
};

export function generatePlan(seed: number): Plan {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...ACTIONS),
    deviceIndex: fc.nat(DEVICE_ROLES.length - 1),
    lotIndex: fc.nat(100),
    role: fc.constantFrom(...roleSchema.options),
  });
  const networkArbitrary = fc.oneof(
    { weight: 2, arbitrary: fc.constant("online") },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        "offline",
        "losingResponses",
        "repeatingRequests",
      ),
    },
  );
  return {
    steps: fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    }),
    networkStates: fc.sample(networkArbitrary, {
      seed,
      numRuns: NETWORK_STATE_COUNT,
      unbiased: true,
    }),
  };
}
