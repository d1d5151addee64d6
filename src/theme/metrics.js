const face = (weight, fontSize, lineHeight) => ({
  fontFamily: `Poppins-${weight}`,
  fontSize,
  lineHeight,
});

export const typography = {
  hero: face('Bold', 30, 40),
  title: face('Bold', 20, 28),
  heading: face('Bold', 16, 24),
  button: face('SemiBold', 16, 22),
  strong: face('SemiBold', 15, 22),
  medium: face('Medium', 15, 22),
  body: face('Regular', 15, 22),
  link: face('SemiBold', 14, 20),
  chip: face('Medium', 14, 20),
  detail: face('Regular', 14, 22),
  label: face('Medium', 13, 19),
  caption: face('Regular', 13, 19),
  badge: face('SemiBold', 12, 18),
  small: face('Medium', 12, 18),
};

export const radius = {control: 8, button: 10, card: 12, dialog: 16, sheet: 20};

export const GUTTER = 16;
export const TOUCH = 48;

/** Keeps content to a readable width on a tablet. */
export const column = {width: '100%', maxWidth: 680, alignSelf: 'center'};

export const row = {flexDirection: 'row', alignItems: 'center'};
