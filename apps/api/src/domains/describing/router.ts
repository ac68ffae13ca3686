import { createApiError } from "@lotwright/core/errors";
import { memberProcedures } from "@/api/procedures";

import { VISION_NOT_CONFIGURED_MESSAGE } from "./describe-lot-job";
import { queueDescription } from "./queue-description";

export const describingRouter = {
  describeLot: memberProcedures.describing.describeLot.handler(
    async ({ context, input }) => {
      await context.reader.getRow("lot", input.id);
      if (!context.vision)
        throw createApiError("NOT_CONFIGURED", VISION_NOT_CONFIGURED_MESSAGE);
      return context.runWrite(writer =>
        queueDescription(writer, input.id, input.overwrite),
      );
    },
  ),
};
