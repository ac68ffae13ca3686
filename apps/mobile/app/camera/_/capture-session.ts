import { createStore, type StoreApi } from "zustand/vanilla";

import { compareLots, type Lot } from "@lotwright/core/entities/lot";
import {
  advanceNextLotNumber,
  findFreeLotNumber,
} from "@lotwright/core/lot-number";
import {
  createLot,
  getNextLotNumber,
  type LotNumberChoice,
} from "@/lib/catalog/lot-actions";
import { filterLots } from "@/lib/catalog/lot-filters";
import {
  addPhoto,
  deletePhotos,
  showPhotoSaveError,
} from "@/lib/catalog/photo-actions";
import type { LocalPhoto } from "@/lib/device/local-photo";
import { createPersistedStore } from "@/lib/persisted-store";
import { createSerialQueue } from "@/lib/serial-queue";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

/** Where the next shot goes. Without `lotId`, that shot creates the lot. */
type CaptureTarget = {
  lotId?: string;
  typedLotNumber?: string;
  /** True while Next lot steps through the lots that have no photos. */
  isFillingExistingLots?: boolean;
};

/** By auction id, the number from which this device's own range continues. */
const useRangeStore = createPersistedStore<Record<string, number | undefined>>(
  "camera-ranges",
  {},
);

/** Assigns shots to lots. Commands apply in call order, however long a capture takes. */
export class CaptureSession {
  readonly targetStore: StoreApi<CaptureTarget>;
  private readonly engine = getEngine();
  private readonly enqueueCommand = createSerialQueue();

  constructor(
    readonly auctionId: string,
    initialLotId?: string,
  ) {
    this.targetStore = createStore<CaptureTarget>(() => ({
      lotId: initialLotId,
    }));
  }

  /** Returns the number that the next new lot will take. */
  getNewLotNumber(): LotNumberChoice {
    const { typedLotNumber } = this.targetStore.getState();
    if (typedLotNumber)
      return { lotNumber: typedLotNumber, isProvisional: false };

    const rangeStart = useRangeStore.getState()[this.auctionId];
    if (!rangeStart)
      return {
        lotNumber: getNextLotNumber(this.auctionId),
        isProvisional: true,
      };

    const lots = this.engine.replica.listRows(
      "lot",
      "auctionId",
      this.auctionId,
    );
    return {
      lotNumber: findFreeLotNumber(
        rangeStart,
        lots.map(lot => lot.lotNumber),
      ),
      isProvisional: true,
    };
  }

  /** Resolves once the photo is stored on the device. */
  addShot(shot: LocalPhoto | Promise<LocalPhoto>): Promise<void> {
    return this.enqueueCommand(async () => {
      const localPhoto = await shot;
      await addPhoto(
        this.findCurrentLot() ?? (await this.createCurrentLot()),
        localPhoto,
      );
    }).catch(showPhotoSaveError);
  }

  undoLastShot(): Promise<void> {
    return this.enqueueCommand(async () => {
      const lot = this.findCurrentLot();
      const lastPhoto =
        lot && this.engine.replica.listRows("photo", "lotId", lot.id).at(-1);
      if (lastPhoto) deletePhotos([lastPhoto.id]);
    });
  }

  startNextLot(): Promise<void> {
    return this.enqueueCommand(async () => {
      const currentLot = this.findCurrentLot();
      if (this.targetStore.getState().isFillingExistingLots)
        this.targetNextEmptyLot(currentLot);
      else if (currentLot) this.targetStore.setState({}, true);
    });
  }

  startAtNumber({ lotNumber, isProvisional }: LotNumberChoice): Promise<void> {
    return this.enqueueCommand(async () => {
      useRangeStore.setState({ [this.auctionId]: undefined });
      this.targetStore.setState(
        isProvisional ? {} : { typedLotNumber: lotNumber },
        true,
      );
    });
  }

  startAtLot(lotId: string): Promise<void> {
    return this.enqueueCommand(async () =>
      this.targetStore.setState({ lotId }, true),
    );
  }

  startFillingExistingLots(): Promise<void> {
    return this.enqueueCommand(async () => this.targetNextEmptyLot());
  }

  /** Tells the server that the last lot is complete. If this fails, the server's idle timeout applies. */
  async finishShooting(): Promise<void> {
    const { auctionId, engine } = this;
    if (!engine.replica.findRow("auction", auctionId)?.isAutoDescribeEnabled)
      return;
    await this.enqueueCommand(async () => {
      await engine.flushOutbox();
      await engine.adapters.transport.api.describing.finishShooting({
        id: auctionId,
      });
    }).catch(error => engine.handleRequestError(error));
  }

  private findCurrentLot(): Lot | undefined {
    return this.engine.replica.findLiveRow(
      "lot",
      this.targetStore.getState().lotId,
    );
  }

  private async createCurrentLot(): Promise<
    Pick<Lot, "id" | "auctionId" | "lotNumber">
  > {
    const { auctionId } = this;
    const choice = this.getNewLotNumber();
    const lotId = await createLot(auctionId, choice);
    this.targetStore.setState({ lotId }, true);

    if (!choice.isProvisional || useRangeStore.getState()[auctionId]) {
      useRangeStore.setState({
        [auctionId]: advanceNextLotNumber(0, choice.lotNumber),
      });
    }
    return { id: lotId, auctionId, lotNumber: choice.lotNumber };
  }

  private targetNextEmptyLot(previousLot?: Lot): void {
    const nextLot = filterLots(
      this.engine.replica,
      this.auctionId,
      "noPhotos",
    ).find(lot => !previousLot || compareLots(lot, previousLot) > 0);
    this.targetStore.setState(
      nextLot ? { lotId: nextLot.id, isFillingExistingLots: true } : {},
      true,
    );
    if (!nextLot)
      showToast({
        message:
          "That was the last lot without photos. The next shot starts a new lot.",
      });
  }
}
