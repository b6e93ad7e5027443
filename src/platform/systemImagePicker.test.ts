import { launchImageLibraryAsync } from 'expo-image-picker';
import { systemImagePicker } from './systemImagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
// A 400 x 200 image that takes one byte per pixel.
jest.mock('expo-image-manipulator', () => {
  const createContext = ({ width, height }) => ({
    resize: createContext,
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async () => ({ base64: Buffer.alloc(width * height).toString('base64') }),
    }),
  });
  return {
    ImageManipulator: { manipulate: () => createContext({ width: 400, height: 200 }) },
    SaveFormat: {},
  };
});

test.each([
  ['is never enlarged', { maxSidePx: 2048, maxByteCount: 1e6 }, 400 * 200],
  ['is scaled to maxSidePx', { maxSidePx: 100, maxByteCount: 1e6 }, 100 * 50],
  ['shrinks until it fits maxByteCount', { maxSidePx: 2048, maxByteCount: 50_000 }, 300 * 150],
])('an image %s', async (_name, limits, expectedByteCount) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'photo' }] });
  expect(await systemImagePicker.pickImage(limits)).toHaveLength(expectedByteCount);
});

test('a cancelled pick gives null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await systemImagePicker.pickImage({ maxSidePx: 1, maxByteCount: 1 })).toBeNull();
});
