import type { ApiClient } from "@lotwright/core/api-client";
import type { Session } from "@lotwright/core/contract/accounts";
import { getApiBaseUrl } from "@/lib/api/base-url";
import { createTransport } from "@/lib/api/transport";
import { clearImageCache } from "@/lib/offline/image-cache";
import { createPersistedStore } from "@/lib/persisted-store";
import { showSyncNotice } from "@/lib/sync/notices";
import type { SyncNotice } from "@/lib/sync/sync-adapters";
import { useToastStore } from "@/lib/toast";
import { eraseVoiceBatches } from "@/lib/voice/use-voice-batch";

import { deleteSecret, readSecret, writeSecret } from "./secret-storage";
import { startWorkspace } from "./start-workspace";
import { getEngine, getWorkspace, useSessionStore } from "./workspace";

const SESSION_KEY = "session.v1";

/** The member whom the server signed out with photos unsent. The next sign-in clears it. */
export const useUnsentPhotosStore = createPersistedStore<{
  memberId: string | null;
}>("unsent-photos", { memberId: null });

/** Forgets the token. The member's rows and outbox stay for their next sign-in. */
async function closeWorkspace(): Promise<void> {
  const workspace = getWorkspace();
  workspace.stop();
  useSessionStore.setState({ status: "signedOut" });
  // A toast's action must not run as the next user.
  useToastStore.setState({ toasts: [] });
  // Another tab may have stored a newer session, which must stay.
  const storedSession = await readSecret(SESSION_KEY);
  if (storedSession?.includes(workspace.session.token))
    await deleteSecret(SESSION_KEY);
  await clearImageCache();
}

function handleNotice(notice: SyncNotice, session: Session): void {
  if (notice.type === "unauthorized") {
    const { status, workspace } = useSessionStore.getState();
    // A late response to an earlier session must not end the current one.
    if (status !== "signedIn" || workspace?.session !== session) return;

    const { changes } = workspace.engine.replica.store.getState();
    if (changes.some(change => change.operation === "upload"))
      useUnsentPhotosStore.setState({ memberId: session.member.id });
    void closeWorkspace();
  }
  showSyncNotice(notice);
}

async function openWorkspace(session: Session): Promise<void> {
  const workspace = await startWorkspace(session, notice =>
    handleNotice(notice, session),
  );
  useSessionStore.setState({ status: "signedIn", workspace });
}

export function createPublicApi(): ApiClient {
  return createTransport(getApiBaseUrl()).api;
}

export async function restoreSession(): Promise<void> {
  if (useSessionStore.getState().status !== "restoring") return;
  const storedSession = await readSecret(SESSION_KEY);
  if (storedSession) await openWorkspace(JSON.parse(storedSession));
  else useSessionStore.setState({ status: "signedOut" });
}

/** Replaces any current session with the one that `requestSession` gets from the server. */
export async function startSession(
  requestSession: (api: ApiClient) => Promise<Session>,
): Promise<void> {
  const session = await requestSession(createPublicApi());
  if (useSessionStore.getState().status === "signedIn") await endSession();
  await writeSecret(SESSION_KEY, JSON.stringify(session));
  await openWorkspace(session);
  useUnsentPhotosStore.setState({ memberId: null });
}

export async function endSession(): Promise<void> {
  // Signing out must also work offline, where the token cannot be revoked.
  getEngine()
    .adapters.transport.api.auth.logout()
    .catch(() => {});
  await closeWorkspace();
}

/** Signs out of a deleted account, and erases what the device stored for it. */
export async function eraseWorkspace(): Promise<void> {
  const { rowStorage, outboxStorage, fileStorage } = getEngine().adapters;
  await closeWorkspace();

  for (const scope of Object.keys(await rowStorage.loadCursors()))
    await rowStorage.saveRecords([], { scope, cursor: "", isReset: true });
  await eraseVoiceBatches();
  const changes = await outboxStorage.loadChanges();
  for (const { id, entityId } of changes) {
    await fileStorage.removeFile(entityId);
    await outboxStorage.removeChanges([id]);
  }
  useUnsentPhotosStore.setState({ memberId: null });
}
