import { device } from '@/test/device';
import { imageContext } from '@/test/fakeModules';

import { convertForUpload } from './images';

const ORIGINAL = { uri: 'file:///cache/ImagePicker/original.heic', width: 1200, height: 1600 };

beforeEach(() => void device.fileUris.add(ORIGINAL.uri));

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])('the longer side of %j ends at most 1600 pixels', async (size, expected) => {
  await convertForUpload({ ...ORIGINAL, ...size });

  expect(imageContext.resize.mock.calls).toEqual(expected);
});

test('the original, which holds its metadata, is replaced by the converted copy', async () => {
  const uri = await convertForUpload(ORIGINAL);

  expect([...device.fileUris]).toEqual([uri]);
});

test('the original is deleted when the conversion fails', async () => {
  imageContext.renderAsync.mockRejectedValueOnce(new Error('unsupported format'));

  await expect(convertForUpload(ORIGINAL)).rejects.toThrow('unsupported format');

  expect([...device.fileUris]).toEqual([]);
});
