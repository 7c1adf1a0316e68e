import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '@/shared/services';

// The server does not read HEIC. Android re-encodes when `quality` is below 1, and iOS when the
// compatible representation is requested.
const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.7,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function listUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return (assets ?? []).map(({ uri }) => uri);
}

export const photoPicker: PhotoPicker = {
  // The system's picker needs no permission.
  pickFromLibrary: async (maxCount) =>
    listUris(
      await ImagePicker.launchImageLibraryAsync({
        ...OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? listUris(await ImagePicker.launchCameraAsync(OPTIONS)) : 'permissionDenied';
  },
};
