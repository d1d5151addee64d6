import {ensure, failAs} from '~domain/errors';
import {LOGO_PIXELS} from '~domain/images';
import {controls} from '../controls';
import {drawPng} from './canvas';

const chooseFile = accept =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept});
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

export const pickLogo = async () => {
  ensure(!controls.denyPhotos, 'photoAccessDenied');
  const file = await chooseFile('image/*');
  if (!file) {
    return null;
  }
  const image = await createImageBitmap(file).catch(failAs('imageUnreadable'));
  const {maxWidth, maxHeight} = LOGO_PIXELS;
  const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
  const size = [image.width, image.height].map(side => Math.ceil(side * scale));
  return drawPng(...size, context => context.drawImage(image, 0, 0, ...size));
};

export const pickFile = async disk => {
  const file = await chooseFile('');
  const copyTo = async path =>
    disk.set(path, new Uint8Array(await file.arrayBuffer()));
  return file && {size: file.size, copyTo};
};
