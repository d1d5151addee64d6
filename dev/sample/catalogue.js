export const BUSINESS = {
  name: 'Finch Electrical',
  address: '240 Kiln Street\nBrooklyn, NY 11211',
  phone: '(718) 555-0142',
  email: 'office@finch.example',
  taxId: '00-0000000',
  currencyCode: 'USD',
  locale: 'en-US',
  taxName: 'Sales tax',
  taxRatePct: '8.875',
  markupPct: '20',
  paymentInstructions:
    'By card through the link, or by check to Finch Electrical.',
  paymentLink: 'https://pay.finch.example',
};

const item = (kind, description, unitPriceMinor, defaultQty = '1') => ({
  kind,
  description,
  unitPriceMinor,
  defaultQty,
});

export const ITEMS = {
  callOut: item('labour', 'Call-out', 8500),
  outlet: item('labour', 'Outlet install', 4500),
  panelCheck: item('labour', 'Panel check', 12000),
  hour: item('labour', 'Electrician, per hour', 9500),
  gfci: item('materials', 'GFCI outlet, 20 A', 2450),
  cable: item('materials', '12/2 cable, per ft', 95, '25'),
  downlight: item('materials', 'LED downlight', 1800),
  breaker: item('materials', 'AFCI breaker, 15 A', 5275),
  panel: item('materials', 'Load center, 200 A', 38900),
  charger: item('materials', 'EV charger, 48 A', 54900),
};

export const CLIENTS = {
  dana: {
    name: 'Dana Okafor',
    address: '18 Alder Lane\nBrooklyn, NY 11215',
    phone: '(718) 555-0117',
  },
  cafe: {
    name: 'Harbor Street Café',
    address: '7 Harbor Street\nBrooklyn, NY 11231',
    phone: '(347) 555-0163',
    email: 'hello@harborcafe.example',
    notes: 'Closed on Mondays. Ask for Inès.',
  },
  luis: {name: 'Luis Brandão', address: '402 Linden Court\nQueens, NY 11385'},
  lofts: {
    name: 'Maple Court Lofts',
    address: '90 Maple Court\nBrooklyn, NY 11222',
    email: 'board@maplecourt.example',
  },
  priya: {name: 'Priya Venn', phone: '(917) 555-0129'},
  tom: {name: 'Tom Aldous', address: '55 Quarry Road\nBrooklyn, NY 11218'},
  nia: {name: 'Nia Brook', address: '3 Ferry Walk\nBrooklyn, NY 11201'},
  zoe: {name: 'Zoë Müller', email: 'zoe@mueller.example'},
};
