// A wide window gets the desk: a phone-sized frame beside the controls. The frame
// loads this page again, and at its width the page is the app. `?bare` forces that.
import './preview.css';

const DESK_WIDTH = 1000;
const isBare = new URLSearchParams(location.search).has('bare');

if (window.innerWidth >= DESK_WIDTH && !isBare) {
  import('./desk');
} else {
  import('./phone');
}
