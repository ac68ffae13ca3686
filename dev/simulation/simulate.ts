import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import { COMPANY_SCOPE } from "@lotwright/core/entities";
import type { RunningServer } from "@/api/server";

import { createJpegUri, createTestLot } from "../testing/test-catalog";
import { TestDevice } from "../testing/test-device";
import { createTeam, type TestUser } from "../testing/test-users";
import { waitUntil } from "../testing/wait-until";
import {
  assertAppliedOrRefused,
  assertConverged,
  isChangeForEdit,
} from "./checks";
import { DEVICE_ROLES, generatePlan, type Step } from "./plan";
import type { Edit } from "./write-log";

const STEP_INTERVAL_MS = 10;
const PHOTO_URI = await createJpegUri();

type StepContext = {
  device: TestDevice;
  admin: TestUser;
  auctionId: string;
  stepNumber: number;
};

async function performStep(
  { action, lotIndex, role }: Step,
  { device, admin, auctionId, stepNumber }: StepContext,
): Promise<Edit | null> {
  const { mutations, replica } = device.engine;
  const lots = replica.listRows("lot", "auctionId", auctionId);
  const lot = lots[lotIndex % lots.length];
  assert(lot, "The device has lost its lots");

  switch (action) {
    case "createLot": {
      const lotNumber = lots.length + 1;
      const rowId = await mutations.createRow("lot", {
        auctionId,
        lotNumber: String(lotNumber),
        fallbackLotNumber: lotNumber,
      });
      return { rowId, column: "id", value: rowId };
    }
    case "editTitle":
    case "editReserve": {
      const column = action === "editTitle" ? "title" : "reserve";
      const value = `${stepNumber}.00`;
      await mutations.updateRow("lot", lot.id, { [column]: value });
      return { rowId: lot.id, column, value };
    }
    case "addPhoto": {
      const rowId = await mutations.addPhoto(
        PHOTO_URI,
        { lotId: lot.id, sortKey: stepNumber },
        auctionId,
      );
      return { rowId, column: "upload_state", value: "uploaded" };
    }
    case "changeRole":
      await admin.api.team.changeRole({ id: device.session.member.id, role });
      return null;
    case "restart":
      await device.restart();
      await device.engine.openScope(auctionId);
      return null;
    case "sync":
      device.realtime.emitEvent({ type: "ready" });
      return null;
  }
}

/** Restores the network, then waits until every device has sent and pulled everything. */
async function settleDevices(
  devices: TestDevice[],
  auctionId: string,
): Promise<void> {
  for (const device of devices) device.setNetworkState("online");
  await waitUntil("the outboxes drain", () =>
    devices.every(device =>
      device.listChanges().every(change => change.refusal),
    ),
  );

  await Promise.all(
    devices.map(async ({ engine, realtime }) => {
      realtime.emitEvent({ type: "entity.changed", scopes: null });
      const { cursor } = await engine.adapters.transport.api.sync.pull({
        scope: COMPANY_SCOPE,
      });
      await waitUntil("the cursors are current", () =>
        [COMPANY_SCOPE, auctionId].every(
          scope => engine.replica.store.getState().cursors[scope] === cursor,
        ),
      );
    }),
  );
}

/**
 * Runs five devices against `server`, which needs `installWriteLog`, and throws
 * if a check fails. `seed` fixes the steps and faults, but not their timing.
 */
export async function simulateTeam(
  server: RunningServer,
  seed: number,
): Promise<{ editCount: number; refusalCount: number }> {
  const { steps, networkStates } = generatePlan(seed);
  const [admin, ...users] = await createTeam(server, [
    "admin",
    ...DEVICE_ROLES,
  ]);
  assert(admin);
  const { auctionId } = await createTestLot(admin);
  const devices = users.map(user => new TestDevice(server.url, user));
  const devicesByEdit = new Map<Edit, TestDevice>();

  try {
    for (const { engine } of devices) {
      await engine.start();
      await engine.openScope(auctionId);
    }
    await waitUntil("the auction is pulled", () =>
      devices.every(
        ({ engine }) => engine.replica.store.getState().cursors[auctionId],
      ),
    );
    let requestCount = 0;
    for (const device of devices)
      device.getNetworkState = () =>
        networkStates[requestCount++ % networkStates.length] ?? "online";

    for (const [index, step] of steps.entries()) {
      const device = devices[step.deviceIndex];
      assert(device);
      const lastChange = device.listChanges().at(-1);
      const edit = await performStep(step, {
        device,
        admin,
        auctionId,
        stepNumber: index + 1,
      });
      if (edit) {
        // The author's next value for a field replaces one that was never sent.
        const replacedEdit = [...devicesByEdit.keys()].find(
          earlier =>
            earlier.rowId === edit.rowId &&
            earlier.column === edit.column &&
            lastChange?.isSent === false &&
            isChangeForEdit(lastChange, earlier),
        );
        if (replacedEdit) devicesByEdit.delete(replacedEdit);
        devicesByEdit.set(edit, device);
      }
      await sleep(STEP_INTERVAL_MS);
    }

    await settleDevices(devices, auctionId);
    await Promise.all(
      devices.map(device => assertConverged(device, auctionId)),
    );
    for (const [edit, device] of devicesByEdit)
      await assertAppliedOrRefused(server.context.pool, device, edit);
    return {
      editCount: devicesByEdit.size,
      refusalCount: devices.flatMap(device => device.listChanges()).length,
    };
  } finally {
    for (const { engine } of devices) engine.stop();
  }
}
