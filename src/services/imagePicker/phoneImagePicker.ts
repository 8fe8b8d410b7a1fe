import { openCropper } from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '@/domain/errors';
import { convertNativeError, hasNativeCode } from '../phoneErrors';
import type { ImagePicker } from './imagePicker';

const COVER_SIZE_PIXELS = 1200;
const JPEG_QUALITY = 0.9;

/** Uses the system's photo picker, which needs no permission, unlike the cropper's own gallery. */
async function pickImageUri(): Promise<string | null> {
  const response = await launchImageLibrary({ mediaType: 'photo' });
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    const cause = response.errorMessage ?? response.errorCode;
    throw new AppError('INVALID_IMAGE', `launchImageLibrary returned no image: ${cause}`);
  }
  return uri;
}

async function cropToSquare(uri: string): Promise<string | null> {
  try {
    const image = await openCropper({
      path: uri,
      mediaType: 'photo',
      width: COVER_SIZE_PIXELS,
      height: COVER_SIZE_PIXELS,
      compressImageQuality: JPEG_QUALITY,
      cropperToolbarTitle: 'Crop cover',
    });
    // Android prefixes the path with the scheme; iOS does not.
    return image.path.replace(/^file:\/\//, '');
  } catch (error) {
    if (hasNativeCode(error, 'E_PICKER_CANCELLED')) {
      return null;
    }
    throw convertNativeError(error, 'INVALID_IMAGE');
  }
}

export const phoneImagePicker: ImagePicker = {
  async pickSquareImage() {
    const uri = await pickImageUri();
    return uri === null ? null : cropToSquare(uri);
  },
};
