const ACCORD_COLORS = {
  amber: '#E0932B',
  aquatic: '#4DB3D9',
  citrus: '#F2C92E',
  floral: '#EC86A8',
  fruity: '#F5906A',
  green: '#6FB262',
  musky: '#BDAFC4',
  powdery: '#B098D6',
  smoky: '#66595A',
  spicy: '#C94B2C',
  sweet: '#DDAA6B',
  woody: '#8C5E3C',
};

// White flowers and musk take the tint of their buds or shadows: a true white
// band would vanish on the pyramid's pale stage.
const STARTER_COLORS = new Map(
  Object.entries({
    cardamom: '#93AD5B',
    saffron: '#D23F22',
    'pink-pepper': '#CF4260',
    ginger: '#E2B467',
    cinnamon: '#AD5A2A',
    clove: '#6E3527',
    frankincense: '#E5C07B',
    honey: '#F4B223',
    amber: '#DE861C',
    vanilla: '#EFD08F',
    oud: '#5A3826',
    benzoin: '#C68B55',
    myrrh: '#94432B',
    neroli: '#F7C873',
    lavender: '#9C8BD9',
    freesia: '#F3B3D0',
    lotus: '#7FA6E8',
    rose: '#E96F97',
    jasmine: '#F0DA8C',
    'jasmine-sambac': '#C5D99A',
    tuberose: '#F2B9A8',
    'orange-blossom': '#F9B064',
    geranium: '#4E9F6E',
    violet: '#7A4FB5',
    orris: '#5F62BE',
    heliotrope: '#C590DB',
    cassie: '#F5CB3A',
    ambrette: '#D2B48F',
    cypress: '#2F6B4F',
    juniper: '#4C6A9C',
    petitgrain: '#7DB548',
    mastic: '#CDD183',
    cedar: '#C27D4E',
    guaiac: '#6B6247',
    papyrus: '#B3B25E',
    nutmeg: '#966239',
    sandalwood: '#DDAE7E',
    vetiver: '#8A9A52',
    patchouli: '#56602F',
    oakmoss: '#7C9C7E',
    leather: '#7A4430',
    bergamot: '#CFD53F',
    lemon: '#F7DC3B',
    mandarin: '#F78F28',
    mint: '#5CC9A0',
    apple: '#9ACD55',
    peach: '#F9A07E',
    tea: '#A8482A',
    sea: '#45B1DB',
    coffee: '#4B2F24',
    musk: '#D3C6DD',
    tonka: '#63403C',
    ambergris: '#9AA0A8',
    caramel: '#CF8A3E',
  }),
);

// Each is added to red, green and blue: lighter, darker, warmer, cooler.
const VARIATIONS = [
  [20, 20, 20],
  [-24, -24, -24],
  [18, -4, -18],
  [-18, 4, 18],
  [-12, 16, -12],
  [8, -20, 8],
  [-42, -42, -36],
  [24, 16, -14],
  [-8, -30, -30],
  [-34, -14, -4],
  [10, 10, 32],
];

export function accordColor(accord) {
  return ACCORD_COLORS[accord];
}

// A note that staff added keeps one variation of its accord's colour, so that
// it differs from its neighbours and looks the same on every screen.
export function noteColor(note) {
  return (
    STARTER_COLORS.get(note.id) ??
    shifted(accordColor(note.accord), VARIATIONS[variationIndex(note.id)])
  );
}

export function channelsOf(color) {
  return [1, 3, 5].map(at => parseInt(color.slice(at, at + 2), 16));
}

export function colorOf(channels) {
  const pairs = channels.map(channel =>
    Math.round(Math.min(255, Math.max(0, channel)))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${pairs.join('').toUpperCase()}`;
}

function variationIndex(id) {
  const hash = [...id].reduce(
    (sum, letter) => (sum * 31 + letter.codePointAt(0)) % 65521,
    0,
  );
  return hash % VARIATIONS.length;
}

function shifted(color, shifts) {
  return colorOf(
    channelsOf(color).map((channel, index) => channel + shifts[index]),
  );
}
