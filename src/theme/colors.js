const NAVY = '#10375C';
const APRICOT = '#F2A154';
const WHITE = '#FFFFFF';

const tone = (ink, tint) => ({ink, tint});

/** What is printed or signed, the same in light and dark. */
export const paper = {
  sheet: WHITE,
  ink: NAVY,
  text: '#1E293B',
  muted: '#556376',
  band: '#ECF6FF',
  rule: '#E2E8F0',
  line: '#94A3B8',
  paid: '#15803D',
  black: '#000000',
};

export const brandSwatches = {
  navy: NAVY,
  blue: '#1D4ED8',
  teal: '#0F766E',
  green: '#3F7D20',
  yellow: '#FACC15',
  orange: '#EA580C',
  red: '#B91C1C',
  purple: '#6D28D9',
  black: '#18181B',
};

const constant = {
  accent: APRICOT,
  onAccent: NAVY,
  header: NAVY,
  onHeader: WHITE,
  onHeaderMuted: '#C5D3E3',
  headerOutline: '#7693B8',
};

export const light = {
  ...constant,
  page: '#F7F9FC',
  card: WHITE,
  chip: '#E9EDF3',
  band: '#ECF6FF',
  divider: '#E8EDF3',
  outline: '#7490B5',
  text: NAVY,
  muted: '#556376',
  link: '#A35408',
  danger: '#C01515',
  onDanger: WHITE,
  selected: NAVY,
  onSelected: WHITE,
  indicator: '#F76906',
  backdrop: 'rgba(8, 20, 35, 0.5)',
  shadow: 'rgba(16, 55, 92, 0.08)',
  tones: {
    grey: tone('#475569', '#E9EDF3'),
    navy: tone(NAVY, '#ECF6FF'),
    blue: tone('#1E3A8A', '#DBEAFE'),
    purple: tone('#6B21A8', '#F3E8FF'),
    green: tone('#147538', '#DCFCE7'),
    amber: tone('#A14A08', '#FEF3C7'),
    apricot: tone('#A35408', '#FFF0E0'),
    red: tone('#B91C1C', '#FEE2E2'),
  },
};

export const dark = {
  ...constant,
  page: '#0F172A',
  card: '#1E293B',
  chip: '#2C3A50',
  band: '#1B3654',
  divider: '#334155',
  outline: '#7388A6',
  text: '#F1F5F9',
  muted: '#B0BDCF',
  link: '#F6B877',
  danger: '#FCA5A5',
  onDanger: '#450A0A',
  selected: '#CFE4FA',
  onSelected: NAVY,
  indicator: APRICOT,
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  tones: {
    grey: tone('#CBD5E1', '#334155'),
    navy: tone('#CFE4FA', '#1B3F66'),
    blue: tone('#BFDBFE', '#1E3A6E'),
    purple: tone('#E9D5FF', '#472A70'),
    green: tone('#86EFAC', '#14432A'),
    amber: tone('#FCD34D', '#4A3510'),
    apricot: tone('#F6B877', '#48321E'),
    red: tone('#FCA5A5', '#571F24'),
  },
};
