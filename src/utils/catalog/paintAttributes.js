export const PAINT_TYPES = [
  'acrylic',
  'lacquer',
  'enamel',
  'metallic',
  'clear',
  'primer',
  'auxiliary',
];

export const SOLVENTS = [
  'lacquer',
  'alcoholAcrylic',
  'waterAcrylic',
  'acrysion',
  'enamel',
];

export const FINISHES = [
  'gloss',
  'semiGloss',
  'flat',
  'metallic',
  'pearl',
  'clear',
];

export const COLOR_FAMILIES = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'brown',
  'grey',
  'black',
  'white',
  'metal',
  'clear',
];

export const CATEGORIES = [
  'bottleColor',
  'spray',
  'primer',
  'wash',
  'pigment',
  'topCoat',
  'thinner',
  'additive',
];
