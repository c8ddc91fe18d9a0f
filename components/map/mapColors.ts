/** Map tiles are light in both themes, so these colours are fixed. */
export const mapColors = {
  background: '#E6E8D8',
  boundary: '#D9540B',
  boundaryFill: 'rgba(242, 107, 29, 0.07)',
  line: '#1A211C',
  position: '#1A73E8',
  accuracyFill: 'rgba(26, 115, 232, 0.2)',
  selectionFill: 'rgba(31, 61, 43, 0.07)',
  stand: '#1F3D2B',
  labelBackground: 'rgba(255, 255, 255, 0.85)',
};

export const MAP_SHADOW = '0 2px 6px rgba(8, 12, 9, 0.28)';
export const MAP_STROKE_WIDTH = 3;
