/** The fixed colours of the dusk landscape, which is the same in both themes. */
export const ART_COLORS = {
  skyTop: '#0A3450',
  skyMiddle: '#1A7FA6',
  skyHorizon: '#F2C27D',
  sun: '#FFCF87',
  farRidge: '#2A7D9D',
  nearRidge: '#14597B',
  ground: '#0A2C45',
  roadLine: '#FFB85C',
  coachBody: '#FFF8EC',
  coachTrim: '#D9D2C3',
  coachStripe: '#F08A3A',
  coachWindow: '#0D3452',
  tire: '#071A28',
} as const;
