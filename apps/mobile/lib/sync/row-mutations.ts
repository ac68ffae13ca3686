import type { ApiInputs } from "@lotwright/core/contract";
import type { EntityName, Row } from "@lotwright/core/entities";

import type { Outbox } from "./outbox";
import type { Operation, PendingChange, Refusal } from "./pending-change";
import type { SyncAdapters } from "./sync-adapters";

/** The entities whose contract has a procedure named `Name`. */
type EntityWith<Name extends Operation> = {
  [Entity in EntityName & keyof ApiInputs]: Name extends keyof ApiInputs[Entity]
    ? Entity
    : never;
}[EntityName & keyof ApiInputs];

export type UpdatableEntity = EntityWith<"update">;

export type ChangePatch<
  Entity extends keyof ApiInputs,
  Name extends Operation,
> = Name extends keyof ApiInputs[Entity]
  ? Omit<ApiInputs[Entity][Name], "id" | "baseVersion">
  : never;

/**
 * Edits rows through the outbox. Each edit is visible as soon as the method
 * returns, and is stored on the device when its promise resolves.
 */
export class RowMutations {
  constructor(
    private readonly outbox: Outbox,
    private readonly adapters: SyncAdapters,
  ) {}

  /** Resolves to the new row's id. */
  async createRow<Entity extends EntityWith<"create">>(
    entity: Entity,
    patch: ChangePatch<Entity, "create">,
    localPatch?: Partial<Row<Entity>>,
  ): Promise<string> {
    const entityId = this.adapters.createId();
    await this.outbox.appendChange({
      entity,
      entityId,
      operation: "create",
      patch,
      localPatch,
    });
    return entityId;
  }

  updateRow<Entity extends UpdatableEntity>(
    entity: Entity,
    entityId: string,
    patch: ChangePatch<Entity, "update">,
    localPatch?: Partial<Row<Entity>>,
  ): Promise<void> {
    return this.outbox.appendChange({
      entity,
      entityId,
      operation: "update",
      patch,
      localPatch,
    });
  }

  deleteRow<Entity extends EntityWith<"delete">>(
    entity: Entity,
    entityId: string,
    options?: ChangePatch<Entity, "delete">,
  ): Promise<void> {
    return this.outbox.appendChange({
      entity,
      entityId,
      operation: "delete",
      patch: options ?? {},
    });
  }

  restoreRow(entity: EntityWith<"restore">, entityId: string): Promise<void> {
    return this.outbox.appendChange({
      entity,
      entityId,
      operation: "restore",
      patch: {},
    });
  }

  /**
   * Stores the file at `sourceUri`, then queues the photo's row and its upload.
   * With `refusalReason`, both are held as refused until the user resolves them.
   */
  async addPhoto(
    sourceUri: string,
    patch: ChangePatch<"photo", "create">,
    auctionId: string,
    refusalReason?: Omit<Refusal, "changeId">,
  ): Promise<string> {
    const target = {
      entity: "photo",
      entityId: this.adapters.createId(),
    } as const;
    await this.adapters.fileStorage.saveFile(target.entityId, sourceUri);

    const create = this.outbox.createChange({
      ...target,
      operation: "create",
      patch,
      localPatch: { auctionId },
    });
    const upload = this.outbox.createChange({
      ...target,
      operation: "upload",
      patch: { lotId: patch.lotId },
    });
    const refusal = refusalReason && { ...refusalReason, changeId: create.id };
    await this.outbox.commitUpdate({
      savedChanges: [create, upload].map(change => ({ ...change, refusal })),
    });
    return target.entityId;
  }

  /** Stores the file at `sourceUri`, then queues the saved photo's row and its upload. */
  async addSavedPhoto(
    sourceUri: string,
    patch: ChangePatch<"savedPhoto", "create">,
  ): Promise<void> {
    const entityId = this.adapters.createId();
    await this.adapters.fileStorage.saveFile(entityId, sourceUri);
    await this.outbox.commitUpdate({
      savedChanges: (["create", "upload"] as const).map(operation =>
        this.outbox.createChange({
          entity: "savedPhoto",
          entityId,
          operation,
          patch,
        }),
      ),
    });
  }

  /** Queues a refusal's changes again. `reviseChange` may alter one, or drop it with null. */
  resubmitRefusal(
    refusal: Refusal,
    reviseChange: (change: PendingChange) => PendingChange | null = change =>
      change,
  ): Promise<void> {
    const savedChanges: PendingChange[] = [];
    const removedChanges: PendingChange[] = [];

    for (const change of this.outbox.listChanges()) {
      if (change.refusal?.changeId !== refusal.changeId) continue;
      const revisedChange = reviseChange(change);
      if (revisedChange) {
        savedChanges.push({
          ...revisedChange,
          refusal: undefined,
          sequence: this.outbox.takeNextSequence(),
        });
      } else {
        removedChanges.push(change);
      }
    }
    return this.outbox.commitUpdate({ savedChanges, removedChanges });
  }
}
