/** Named as in expo-camera. */
export type BarcodeFormat =
  "qr" | "ean13" | "ean8" | "upc_a" | "upc_e" | "code128";

export type Barcode = { format: BarcodeFormat; text: string };
