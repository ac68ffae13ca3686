import { expect, onTestFinished, test, vi } from "vitest";

import { createMemoryRealtime } from "@lotwright/dev/testing/memory-realtime";

import { BRIEF_FOCUS_MS, PresenceTracker } from "./presence-tracker";

const HEARTBEAT = {
  type: "presence.heartbeat",
  connectionId: "connection",
  memberId: "colleague",
  auctionId: "auction",
  ttlMs: 45_000,
};

vi.useFakeTimers();

function startTracker() {
  const realtime = createMemoryRealtime();
  const tracker = new PresenceTracker(realtime, "self");
  onTestFinished(tracker.start());
  return { realtime, tracker };
}

test("a heartbeat is sent on arrival and then every 15 seconds", () => {
  const { realtime, tracker } = startTracker();
  tracker.setLocation("auction", null);
  vi.advanceTimersByTime(30_000);
  expect(realtime.sentEvents).toHaveLength(3);
});

test("a silent peer expires after 45 seconds", () => {
  const { realtime, tracker } = startTracker();
  realtime.emitEvent(HEARTBEAT);
  vi.advanceTimersByTime(44_999);
  expect(tracker.store.getState().peers).toHaveLength(1);
  vi.advanceTimersByTime(1);
  expect(tracker.store.getState().peers).toEqual([]);
});

test("the member's own devices are not peers", () => {
  const { realtime, tracker } = startTracker();
  realtime.emitEvent({ ...HEARTBEAT, memberId: "self" });
  expect(tracker.store.getState().peers).toEqual([]);
});

test("a focused field does not carry over to the next lot", () => {
  const { realtime, tracker } = startTracker();
  tracker.setLocation("auction", "lot-1");
  tracker.focusField({ lotId: "lot-1", field: "title" });
  tracker.setLocation("auction", "lot-2");
  expect(realtime.sentEvents.at(-1)).toMatchObject({
    lotId: "lot-2",
    field: null,
  });
});

test("a brief focus returns to the field that still has the focus", () => {
  const { realtime, tracker } = startTracker();
  tracker.setLocation("auction", "lot-1");
  tracker.focusField({ lotId: "lot-1", field: "title" });
  tracker.focusFieldBriefly({ lotId: "lot-1", field: "isPricedPerItem" });
  vi.advanceTimersByTime(BRIEF_FOCUS_MS);
  expect(realtime.sentEvents.map(event => event.field)).toEqual([
    null,
    "title",
    "isPricedPerItem",
    "title",
  ]);
});
