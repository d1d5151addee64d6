import {launchImageLibrary} from 'react-native-image-picker';
import {ensure} from '~domain/errors';
import {imageType, LOGO_PIXELS} from '~domain/images';

/** The chosen image as base64, shrunk, or null if none is. */
export const pickLogo = async () => {
  const {didCancel, errorCode, assets} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    includeBase64: true,
    ...LOGO_PIXELS,
    // Together these make iOS convert HEIC, which the printers cannot draw.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  ensure(errorCode !== 'permission', 'photoAccessDenied');
  const base64 = assets?.[0]?.base64 ?? '';
  ensure(imageType(base64), 'imageUnreadable');
  return base64;
};
