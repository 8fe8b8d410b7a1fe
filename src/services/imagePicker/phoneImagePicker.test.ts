import { openCropper } from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { createNativeError } from '@test/fakes/phone/nativeError';
import { phoneImagePicker } from './phoneImagePicker';

jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

describe('pickSquareImage', () => {
  beforeEach(() => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked.jpg' }] });
    openCropper.mockResolvedValue({ path: '/cache/cropped.jpg' });
  });

  it('crops the picked image to a square', async () => {
    await phoneImagePicker.pickSquareImage();

    expect(openCropper.mock.lastCall[0]).toMatchObject({
      path: 'file:///cache/picked.jpg',
      width: 1200,
      height: 1200,
    });
  });

  it.each(['/cache/cropped.jpg', 'file:///cache/cropped.jpg'])(
    'resolves to a plain path when the cropper returns %s',
    async (path) => {
      openCropper.mockResolvedValue({ path });

      await expect(phoneImagePicker.pickSquareImage()).resolves.toBe('/cache/cropped.jpg');
    },
  );

  it('resolves to null when the user leaves the gallery', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await expect(phoneImagePicker.pickSquareImage()).resolves.toBeNull();
  });

  it('resolves to null when the user leaves the cropper', async () => {
    openCropper.mockRejectedValue(createNativeError('E_PICKER_CANCELLED'));

    await expect(phoneImagePicker.pickSquareImage()).resolves.toBeNull();
  });

  it('rejects when the gallery fails', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(phoneImagePicker.pickSquareImage()).rejects.toMatchObject({
      code: 'INVALID_IMAGE',
    });
  });

  it('rejects when the cropper cannot read the image', async () => {
    openCropper.mockRejectedValue(createNativeError('E_NO_IMAGE_DATA_FOUND'));

    await expect(phoneImagePicker.pickSquareImage()).rejects.toMatchObject({
      code: 'INVALID_IMAGE',
    });
  });
});
