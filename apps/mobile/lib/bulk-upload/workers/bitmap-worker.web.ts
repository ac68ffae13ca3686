import { servePreviews } from "./serve-previews.web";

servePreviews(createImageBitmap);
