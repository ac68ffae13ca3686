import type { TabChannel } from "@/lib/sync/sync-adapters";

export function createTabChannel(memberId: string): TabChannel {
  const channel = new BroadcastChannel(`outbox-${memberId}`);

  return {
    // Web Locks exist only over HTTPS. Without them, receipts absorb repeated sends.
    runExclusive: async (lockName, task) =>
      navigator.locks
        ? navigator.locks.request(`${lockName}-${memberId}`, task)
        : task(),

    broadcastUpdate: update => channel.postMessage(update),

    subscribe(listener) {
      channel.onmessage = event => listener(event.data);
      return () => {
        channel.onmessage = null;
      };
    },
  };
}
