import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

/** `image` is a `data:` address. Null means that the user chose nothing. */
export type PickedPhoto =
  { image: string; refused?: undefined } | { refused: 'photo-denied' | 'photo-unreadable' } | null;

/** Asks for one photo, and scales it down to fit a square of `side` pixels. */
export async function pickPhoto(side: number): Promise<PickedPhoto> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: side,
    maxHeight: side,
    quality: 0.8,
    includeBase64: true,
    // This is what makes iOS ask for permission. Android's own picker needs none.
    includeExtra: Platform.OS === 'ios',
  });
  if (didCancel) return null;
  if (errorCode === 'permission') return { refused: 'photo-denied' };
  const { type, base64, width } = assets?.[0] ?? {};
  // A file that could not be decoded still comes back, with no size.
  if (!base64 || !width || width < 0) return { refused: 'photo-unreadable' };
  return { image: `data:${type};base64,${base64}` };
}
