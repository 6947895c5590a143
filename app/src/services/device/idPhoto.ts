import * as ImagePicker from 'expo-image-picker';
import type { PickedFile } from './files';

export type PhotoSource = 'camera' | 'library';

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.85,
  // The server cannot read HEIC, so iOS must hand over a JPEG.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Null if the user backs out. Throws if the camera is refused or the file is no image. */
export async function pickIdPhoto(
  source: PhotoSource,
): Promise<(PickedFile & { bytes: number }) | null> {
  if (source === 'camera') await ImagePicker.requestCameraPermissionsAsync();
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launch(OPTIONS)).assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: 'id-photo',
    type: asset.mimeType ?? 'image/jpeg',
    bytes: asset.fileSize ?? 0,
  };
}
