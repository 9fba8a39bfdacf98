/** Label, icon and tone of each value of the API's `Trade`, most requested first. */
export const TRADES = {
  plumbing: { label: 'Plumbing', icon: 'faucet', tone: 'info' },
  electrical: { label: 'Electrical', icon: 'flash-outline', tone: 'warning' },
  generator: { label: 'Generator', icon: 'engine-outline', tone: 'primary' },
  air_conditioning: {
    label: 'Air conditioning',
    shortLabel: 'AC',
    icon: 'snowflake',
    tone: 'escrow',
  },
  carpentry: { label: 'Carpentry', icon: 'hand-saw', tone: 'primary' },
  painting: { label: 'Painting', icon: 'format-paint', tone: 'success' },
  masonry: { label: 'Masonry', icon: 'wall', tone: 'primary' },
  tiling: { label: 'Tiling', icon: 'view-grid-outline', tone: 'escrow' },
  roofing: { label: 'Roofing', icon: 'home-roof', tone: 'primary' },
  solar_inverter: {
    label: 'Solar and inverter',
    shortLabel: 'Solar',
    icon: 'solar-power',
    tone: 'warning',
  },
  borehole: { label: 'Borehole', icon: 'water-well-outline', tone: 'info' },
  welding: { label: 'Welding', icon: 'gate', tone: 'warning' },
  appliances: { label: 'Appliances', icon: 'fridge-outline', tone: 'info' },
  pest_control: {
    label: 'Pest control',
    shortLabel: 'Pests',
    icon: 'bug-outline',
    tone: 'success',
  },
};

export const TRADE_OPTIONS = Object.entries(TRADES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

/** `Plumbing, Tiling` */
export function formatTrades(trades) {
  return trades.map(trade => TRADES[trade].label).join(', ');
}
