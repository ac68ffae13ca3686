import { z } from "zod";

// Zod's compiled parsers need eval, which the content security policy forbids.
z.config({ jitless: true });
