import {AppRegistry, Dimensions} from 'react-native';
import App from '../src/App';
import {controls} from './controls';
import {createDevice} from './standIns';
import {drawPng} from './standIns/canvas';
import {openStorage} from './standIns/storage';
import {reportFontScale} from './standIns/textSize';

const root = document.getElementById('root');
const url = new URL(location.href);
const sample = url.searchParams.get('sample');
const startsEmpty = sample !== null || url.searchParams.has('reset');

const start = async () => {
  const storage = await openStorage({startsEmpty});
  const device = createDevice(storage);
  if (startsEmpty) {
    controls.owned = Boolean(sample);
  }
  if (sample !== null) {
    root.innerHTML = '<p>Making sample data…</p>';
    const seed = Number(url.searchParams.get('seed') ?? 1);
    const {loadSample} = await import('./sample');
    await storage.inOneGo(() =>
      loadSample(device, {count: Number(sample), seed, drawPng}),
    );
  }
  // A reload keeps the data instead of making it again.
  ['sample', 'reset'].forEach(name => url.searchParams.delete(name));
  history.replaceState(null, '', url);
  await Promise.all([...document.fonts].map(font => font.load()));

  // A change on the desk is like a visit to the phone's settings and back.
  window.addEventListener('storage', () =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  reportFontScale(Dimensions, controls.doubleText ? 2 : 1);
  // The benchmark starts its clock here.
  await window.beforeLaunch?.(device, storage.disk);
  AppRegistry.registerComponent('main', () => App);
  AppRegistry.runApplication('main', {rootTag: root, initialProps: {device}});
};

start();
