import { randomUUID } from "node:crypto";

import pMap from "p-map";

import { isApiError } from "@lotwright/core/errors";
import type { WriteOperation } from "@/api/db/run-write";
import type { MemberContext } from "@/api/procedures";

import { copyImage, deleteImage } from "./image-store";

const COPY_CONCURRENCY = 16;

/** Copies images outside the company lock, ahead of the write that references them. */
export class ImageCopier {
  private readonly copies: { sourceKey: string; targetKey: string }[] = [];

  constructor(private readonly context: MemberContext) {}

  /** Returns `photo` with the storage key that its copy will have. */
  planCopy<Item extends { storageKey: string | null }>(photo: Item): Item {
    if (!photo.storageKey) return photo;
    const targetKey = randomUUID();
    this.copies.push({ sourceKey: photo.storageKey, targetKey });
    return { ...photo, storageKey: targetKey };
  }

  /** Makes the planned copies and runs `operation`. Unreferenced copies are deleted. */
  async commitWrite<Result>(
    operation: WriteOperation<Result>,
  ): Promise<Result> {
    const { media, actor, runWrite } = this.context;
    // Stays false if the request is a retry that its receipt answers.
    let mayBeReferenced = false;
    try {
      await pMap(
        this.copies,
        ({ sourceKey, targetKey }) =>
          copyImage(media, actor.companyId, sourceKey, targetKey),
        { concurrency: COPY_CONCURRENCY, stopOnError: false },
      );
      return await runWrite(writer => {
        mayBeReferenced = true;
        return operation(writer);
      });
    } catch (error) {
      // After any other error the commit may have succeeded.
      if (isApiError(error)) mayBeReferenced = false;
      throw error;
    } finally {
      if (!mayBeReferenced) await this.deleteCopies();
    }
  }

  private async deleteCopies(): Promise<void> {
    const { media, actor } = this.context;
    await pMap(
      this.copies,
      ({ targetKey }) => deleteImage(media, actor.companyId, targetKey),
      { concurrency: COPY_CONCURRENCY },
    );
  }
}
