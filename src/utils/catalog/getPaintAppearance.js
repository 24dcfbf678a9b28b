/**
 * Classifies how a paint looks when applied. Only paints of one class can replace each other.
 * @returns {'solid' | 'metallic' | 'clear' | 'wash' | 'primer' | 'pigment' | 'auxiliary'}
 */
export function getPaintAppearance({ type, category, finish }) {
  if (category === 'wash' || category === 'pigment') {
    return category;
  }
  if (type === 'primer' || category === 'primer') {
    return 'primer';
  }
  if (type === 'metallic' || finish === 'metallic' || finish === 'pearl') {
    return 'metallic';
  }
  if (type === 'clear' || finish === 'clear') {
    return 'clear';
  }
  return type === 'auxiliary' ? 'auxiliary' : 'solid';
}
