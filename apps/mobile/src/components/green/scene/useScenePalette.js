/** The scene's colours, from the day and dusk illustrations. Gradients are `[offset, colour]`. */

import { useTheme } from '../../../context/ThemeContext';
import { fixedColors } from '../../../design-system/themes';

const DAY = {
  sky: [
    [0, '#8FC3EC'],
    [0.7, '#D5EAF3'],
    [1, '#F7F2DC'],
  ],
  turf: [
    [0.18, fixedColors.turf300],
    [0.5, fixedColors.turf400],
    [1, fixedColors.turf500],
  ],
  skyline: {
    hills: '#B9D5D6',
    farTrees: '#6FA48A',
    nearTrees: '#1F5C3F',
    treeHighlights: '#2C7049',
  },
  rough: '#37834A',
  fringe: '#55A254',
  sand: '#F0E4BF',
  water: '#A6D2EC',
  clouds: { fill: '#FFFFFF', fillOpacity: 0.6 },
};

const DUSK = {
  sky: [
    [0, '#0D1832'],
    [0.35, '#1A2D58'],
    [0.62, '#4B4670'],
    [0.86, '#D9805A'],
    [1, '#FFB56B'],
  ],
  turf: [
    [0.18, '#3C9457'],
    [0.55, '#1D6B42'],
    [1, fixedColors.turf800],
  ],
  skyline: {
    hills: '#6B5470',
    farTrees: '#24394F',
    nearTrees: '#0D2630',
    treeHighlights: '#123339',
  },
  rough: '#10402F',
  fringe: '#1E603F',
  sand: '#A8977F',
  water: '#4A5C8C',
  clouds: { fill: '#FFB56B', fillOpacity: 0.22 },
};

export default function useScenePalette() {
  return useTheme().isDark ? DUSK : DAY;
}
