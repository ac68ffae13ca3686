/** A photo file on the device. A size of 0 means that it could not be decoded here. */
export type LocalPhoto = {
  uri: string;
  width: number;
  height: number;
  capturedAt?: string;
  fingerprint?: string;
};
