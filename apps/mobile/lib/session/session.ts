import type { ApiClient } from "@lotwright/core/api-client";
import type { Session } from "@lotwright/core/contract/accounts";
import { getApiBaseUrl } from "@/lib/api/base-url";
import { createTransport } from "@/lib/api/transport";
import { createDeviceAdapters } from "@/lib/sync/adapters/device-adapters";
import { showSyncNotice } from "@/lib/sync/notices";
import type { SyncNotice } from "@/lib/sync/sync-adapters";
import { SyncEngine } from "@/lib/sync/sync-engine";
import { useToastStore } from "@/lib/toast";

import { deleteSecret, readSecret, writeSecret } from "./secret-storage";
import { getEngine, getWorkspace, useSessionStore } from "./workspace";

const SESSION_KEY = "session.v1";

/** Forgets the token. The member's rows and outbox stay for their next sign-in. */
async function closeWorkspace(): Promise<void> {
  useSessionStore.getState().workspace?.engine.stop();
  useSessionStore.setState({ status: "signedOut" });
  // A toast's action must not run as the next user.
  useToastStore.setState({ toasts: [] });
  // Another tab may have stored a newer session, which must stay.
  const storedSession = await readSecret(SESSION_KEY);
  if (storedSession?.includes(getWorkspace().session.token))
    await deleteSecret(SESSION_KEY);
}

function handleNotice(notice: SyncNotice): void {
  if (notice.type === "unauthorized") void closeWorkspace();
  showSyncNotice(notice);
}

async function openWorkspace(session: Session): Promise<void> {
  const engine = new SyncEngine(
    await createDeviceAdapters(session, handleNotice),
    session.member.id,
  );
  await engine.start();
  useSessionStore.setState({
    status: "signedIn",
    workspace: { session, engine },
  });
}

export async function restoreSession(): Promise<void> {
  const storedSession = await readSecret(SESSION_KEY);
  if (storedSession) await openWorkspace(JSON.parse(storedSession));
  else useSessionStore.setState({ status: "signedOut" });
}

/** Signs in with the session that `requestSession` gets from the server. */
export async function startSession(
  requestSession: (api: ApiClient) => Promise<Session>,
): Promise<void> {
  const session = await requestSession(createTransport(getApiBaseUrl()).api);
  await writeSecret(SESSION_KEY, JSON.stringify(session));
  await openWorkspace(session);
}

export async function endSession(): Promise<void> {
  // Signing out must also work offline, where the token cannot be revoked.
  getEngine()
    .adapters.transport.api.auth.logout()
    .catch(() => {});
  await closeWorkspace();
}
