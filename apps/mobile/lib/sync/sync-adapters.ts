import type { ApiClient } from "@lotwright/core/api-client";
import type { Conflict } from "@lotwright/core/contract/base";
import type { EntityRecord } from "@lotwright/core/entities";
import type { ClientEvent, ServerEvent } from "@lotwright/core/realtime";

import type { PendingChange, Refusal } from "./pending-change";
import type { ReplicaUpdate } from "./replica";

export type PullCheckpoint = {
  scope: string;
  cursor: string;
  isReset: boolean;
};

/** Durable confirmed rows. Calls take effect in the order that they are made. */
export type RowStorage = {
  loadCursors(): Promise<Record<string, string>>;
  loadScope(scope: string): Promise<EntityRecord[]>;
  /** Atomically stores `records`, except those older than the stored row. */
  saveRecords(
    records: EntityRecord[],
    checkpoint?: PullCheckpoint,
  ): Promise<void>;
};

export type OutboxStorage = {
  loadChanges(): Promise<PendingChange[]>;
  hasChange(id: string): Promise<boolean>;
  saveChanges(changes: PendingChange[]): Promise<void>;
  removeChanges(ids: string[]): Promise<void>;
};

/** Durable files, such as the originals of photos that await upload. */
export type FileStorage = {
  saveFile(id: string, sourceUri: string): Promise<void>;
  readFile(id: string): Promise<Blob | null>;
  /** Resolves to a displayable URI, valid until the file is removed. */
  getFileUri(id: string): Promise<string | null>;
  removeFile(id: string): Promise<void>;
};

/** Coordinates browser tabs that share one outbox. */
export type TabChannel = {
  runExclusive(lockName: string, task: () => Promise<void>): Promise<void>;
  broadcastUpdate(update: ReplicaUpdate): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (update: ReplicaUpdate) => void): () => void;
};

export type RealtimeEvent = ServerEvent | { type: "disconnected" };

export type RealtimeChannel = {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: RealtimeEvent) => void): () => void;
  /** Skips the backoff delay if the channel is waiting to reconnect. */
  reconnectNow(): void;
  /** Drops `event` while disconnected. */
  sendEvent(event: ClientEvent): void;
};

/** Rejects with a ConnectionError if our server does not answer. */
export type Transport = {
  api: ApiClient;
  postMultipart<Output>(
    path: string,
    fields: Record<string, string | Blob>,
  ): Promise<Output>;
};

/** Something that happened in the background and that the user must be told. */
export type SyncNotice =
  | { type: "conflict"; change: PendingChange; conflicts: Conflict[] }
  | { type: "refusal"; refusal: Refusal }
  | { type: "storageFailure" }
  | { type: "unauthorized" };

/** Everything platform-specific that the sync engine needs. */
export type SyncAdapters = {
  transport: Transport;
  realtime: RealtimeChannel;
  rowStorage: RowStorage;
  outboxStorage: OutboxStorage;
  fileStorage: FileStorage;
  tabs: TabChannel;
  createId(): string;
  onNotice(notice: SyncNotice): void;
};
