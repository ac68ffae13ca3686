// The package has no type declarations. These cover the API that is used.
declare module "sherpa-onnx-node" {
  type OfflineStream = {
    acceptWaveform(audio: { samples: Float32Array; sampleRate: number }): void;
  };

  export type OfflineRecognizer = {
    createStream(): OfflineStream;
    decode(stream: OfflineStream): void;
    getResult(stream: OfflineStream): { text: string };
  };

  const sherpaOnnx: {
    OfflineRecognizer: new (config: {
      featConfig: { sampleRate: number; featureDim: number };
      modelConfig: {
        whisper: { encoder: string; decoder: string; language: string };
        tokens: string;
        numThreads: number;
      };
    }) => OfflineRecognizer;
  };
  export default sherpaOnnx;
}
