const stream = {
  start: jest.fn(),
  stop: jest.fn(),
  addListener: () => ({ remove: jest.fn() }),
};

export const useAudioStream = () => ({ stream });
export const setAudioModeAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn(async () => ({
  granted: true,
}));
