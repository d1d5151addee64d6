import {useRoom} from '~context/room';
import Copy from './Copy';

const SIZES = ['hero', 'title', 'heading', 'strong'];

/** A leading amount. A long one is set smaller, and would wrap before it is cut. */
const BigAmount = ({text, hero}) => {
  const length = text.length * useRoom().fontScale;
  const steps = Number(!hero) + Number(length > 13) + Number(length > 26);
  return <Copy variant={SIZES[steps]}>{text}</Copy>;
};

export default BigAmount;
