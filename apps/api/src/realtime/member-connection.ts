import { randomUUID } from "node:crypto";

import { and, eq } from "drizzle-orm";
import type { WSContext } from "hono/ws";

import { canReadEntity } from "@lotwright/core/entities";
import { redactResponse } from "@lotwright/core/permissions";
import {
  type ClientEvent,
  type LocationEvent,
  PRESENCE_TTL_MS,
  type ServerEvent,
  UNAUTHORIZED_CLOSE_CODE,
} from "@lotwright/core/realtime";
import type { Database } from "@/api/db/connection";
import { overwrites } from "@/api/db/schema/overwrites";
import { type Actor, findActorByToken } from "@/api/domains/accounts/sessions";

import { type BusEvent, publishEvent } from "./event-bus";

/** An authenticated socket. It holds its own presence, which is stored nowhere else. */
export class MemberConnection {
  private readonly connectionId = randomUUID();
  private presence: { event: LocationEvent; expiresAt: number } | null = null;

  constructor(
    private readonly database: Database,
    private readonly socket: WSContext,
    private readonly token: string,
    private actor: Actor,
  ) {}

  async open(): Promise<void> {
    // The session may have been revoked before the subscription began.
    if (!(await this.refreshActor())) return;
    this.sendEvent({ type: "ready" });
    await this.publishToCompany({ type: "presence.requested" });
    await this.sendOverwrites();
  }

  async close(): Promise<void> {
    if (this.presence)
      await this.publishToCompany({
        type: "presence.left",
        connectionId: this.connectionId,
      });
  }

  async handleClientEvent(event: ClientEvent): Promise<void> {
    if (event.type === "auth") return;
    if (event.type === "overwrite.acknowledged") {
      await this.database
        .delete(overwrites)
        .where(
          and(
            eq(overwrites.id, event.id),
            eq(overwrites.memberId, this.actor.memberId),
          ),
        );
      return;
    }
    this.presence = { event, expiresAt: Date.now() + PRESENCE_TTL_MS };
    await this.publishPresence();
  }

  async handleBusEvent(event: BusEvent): Promise<void> {
    switch (event.type) {
      case "entity.changed":
        this.sendEvent({
          ...event,
          records: event.records?.filter(({ entity }) =>
            canReadEntity(this.actor.role, entity),
          ),
        });
        break;
      case "roles.changed":
      case "sessions.revoked":
        await this.refreshActor();
        break;
      case "presence.requested":
        await this.publishPresence();
        break;
      case "overwrite.recorded":
        if (
          event.memberId === this.actor.memberId &&
          (await this.refreshActor())
        )
          await this.sendOverwrites();
        break;
      default:
        this.sendEvent(event);
    }
  }

  /** Reloads the role. Closes the socket and returns false if the session has ended. */
  private async refreshActor(): Promise<boolean> {
    const actor = await findActorByToken(this.database, this.token);
    if (actor) this.actor = actor;
    else this.socket.close(UNAUTHORIZED_CLOSE_CODE);
    return actor !== undefined;
  }

  private async publishPresence(): Promise<void> {
    if (!this.presence || this.presence.expiresAt <= Date.now()) return;
    await this.publishToCompany({
      ...this.presence.event,
      connectionId: this.connectionId,
      memberId: this.actor.memberId,
      ttlMs: this.presence.expiresAt - Date.now(),
    });
  }

  private async sendOverwrites(): Promise<void> {
    const rows = await this.database
      .select()
      .from(overwrites)
      .where(eq(overwrites.memberId, this.actor.memberId))
      .orderBy(overwrites.createdAt);
    for (const { id, overwrite } of rows)
      this.sendEvent({ type: "overwrite", id, overwrite });
  }

  private publishToCompany(event: BusEvent): Promise<void> {
    return publishEvent(this.database, this.actor.companyId, event);
  }

  private sendEvent(event: ServerEvent): void {
    this.socket.send(JSON.stringify(redactResponse(this.actor.role, event)));
  }
}
