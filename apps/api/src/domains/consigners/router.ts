import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { memberProcedures } from "@/api/procedures";

const procedures = memberProcedures.consigner;

export const consignerRouter = {
  create: procedures.create.handler(({ context, input }) =>
    context.runWrite(async writer => {
      await getWritableAuction(writer, input.auctionId);
      return writer.insertRow("consigner", input);
    }),
  ),
};
