import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import { deleteLocalFile } from './files';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

/** Opens the system's photo picker, which needs no permission. */
export async function pickImages(selectionLimit: number): Promise<LocalImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.slice(0, selectionLimit) ?? [];
}

/** Replaces a picked or captured image with a JPEG of about 300 KB and no metadata, and returns its URI. */
export async function convertForUpload({ uri, width, height }: LocalImage): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  try {
    const image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    deleteLocalFile(uri);
  }
}

export async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
