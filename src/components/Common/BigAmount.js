import Copy from './Copy';

/** A leading amount. A long one is set smaller, and would wrap before it is cut. */
const BigAmount = ({text, hero}) => {
  const sizes = hero ? ['hero', 'title'] : ['title', 'heading'];
  return <Copy variant={sizes[text.length > 13 ? 1 : 0]}>{text}</Copy>;
};

export default BigAmount;
