import { memberProcedures } from "@/api/procedures";

import { transcribeWav } from "./transcribe";

const procedures = memberProcedures.speech;

export const speechRouter = {
  prepare: procedures.prepare.handler(({ context }) =>
    context.speech.prepareModel(),
  ),

  transcribe: procedures.transcribe.handler(async ({ context, input }) => {
    const bytes = new Uint8Array(await input.file.arrayBuffer());
    return { text: await transcribeWav(context, bytes) };
  }),
};
