// A wide window gets the desk: a phone-sized frame beside the controls. The frame
// loads this page again, and at its width the page is the app. `?bare` forces that.
import {controls} from './controls';
import './preview.css';
import {scaleStyles} from './standIns/textSize';

const DESK_WIDTH = 1000;
const isBare = new URLSearchParams(location.search).has('bare');

if (window.innerWidth >= DESK_WIDTH && !isBare) {
  import('./desk');
} else {
  if (controls.doubleText) {
    scaleStyles(2);
  }
  import('./phone');
}
