import type { BadgeRule } from '@/domain/catalog/vocabulary';

import { drawPath } from './svg';

interface Medal {
  rimPath: string;
  rimColor: string;
  facePath: string;
  faceColor: string;
}

const ROUND_FACE = 'M12 48a36 36 0 0 1 72 0a36 36 0 0 1-72 0Z';

/** `turns` is the angle clockwise from the top, as a fraction of a full rotation. */
function formatPolarPoint(radius: number, turns: number): string {
  const radians = 2 * Math.PI * turns;
  return `${(48 + radius * Math.sin(radians)).toFixed(1)} ${(48 - radius * Math.cos(radians)).toFixed(1)}`;
}

/** Joins `lobeCount` points at `baseRadius` with quadratic curves whose control points lie at `controlRadius`. */
function createLobedPath(lobeCount: number, baseRadius: number, controlRadius: number): string {
  const curves = Array.from({ length: lobeCount }, (_, index) => {
    const controlPoint = formatPolarPoint(controlRadius, (index + 0.5) / lobeCount);
    return `Q${controlPoint} ${formatPolarPoint(baseRadius, (index + 1) / lobeCount)}`;
  });
  return `M${formatPolarPoint(baseRadius, 0)}${curves.join('')}Z`;
}

/** Rims are mid-tones, so that each silhouette is visible on the light and the dark background. */
const MEDALS: Record<BadgeRule, Medal> = {
  workouts: {
    rimPath: createLobedPath(14, 41, 51),
    rimColor: '#F58798',
    facePath: ROUND_FACE,
    faceColor: '#B8324B',
  },
  streak: {
    rimPath: createLobedPath(16, 47, 35),
    rimColor: '#F2AE3D',
    facePath: ROUND_FACE,
    faceColor: '#6B3220',
  },
  minutes: {
    rimPath: 'M4 48a44 44 0 0 1 88 0a44 44 0 0 1-88 0Z',
    rimColor: '#7DB9EA',
    facePath: 'M10 48a38 38 0 0 1 76 0a38 38 0 0 1-76 0Z',
    faceColor: '#24609E',
  },
  variety: {
    rimPath:
      'M42 3.5Q48 0 54 3.5L84 21Q90 24.5 90 31V65Q90 71.5 84 75L54 92.5Q48 96 42 92.5L12 75Q6 71.5 6 65V31Q6 24.5 12 21Z',
    rimColor: '#DE8FD0',
    facePath:
      'M45 9Q48 7 51 9L81 26.5Q84 28 84 31V65Q84 68 81 69.5L51 87Q48 89 45 87L15 69.5Q12 68 12 65V31Q12 28 15 26.5Z',
    faceColor: '#80307A',
  },
  habitStrength: {
    rimPath: 'M48 2Q64 11 83 11Q88 11 88 16V48Q88 80 48 95Q8 80 8 48V16Q8 11 13 11Q32 11 48 2Z',
    rimColor: '#5CC6B2',
    facePath: 'M48 9Q64 17 82 17V48Q82 75 48 88.5Q14 75 14 48V17Q32 17 48 9Z',
    faceColor: '#17685E',
  },
  meditations: {
    rimPath: createLobedPath(8, 39.5, 56),
    rimColor: '#ADA0F7',
    facePath: createLobedPath(8, 34, 48.5),
    faceColor: '#5040A3',
  },
  meals: {
    rimPath: 'M48 6C82 6 90 14 90 48S82 90 48 90S6 82 6 48S14 6 48 6Z',
    rimColor: '#A3C765',
    facePath: 'M48 12C78 12 84 18 84 48S78 84 48 84S12 78 12 48S18 12 48 12Z',
    faceColor: '#3B632C',
  },
  programs: {
    rimPath: 'M19 4H77Q87 4 87 14V72Q87 78 81 81L52 94Q48 96 44 94L15 81Q9 78 9 72V14Q9 4 19 4Z',
    rimColor: '#DDB45E',
    facePath: 'M19 10H77Q81 10 81 14V71Q81 74.5 78 76L48 89L18 76Q15 74.5 15 71V14Q15 10 19 10Z',
    faceColor: '#2C3870',
  },
  comebacks: {
    rimPath: 'M7 45a41 41 0 0 1 82 0V81Q89 91 79 91H17Q7 91 7 81Z',
    rimColor: '#F9A57E',
    facePath: 'M13 45a35 35 0 0 1 70 0V81Q83 85 79 85H17Q13 85 13 81Z',
    faceColor: '#B4482A',
  },
  records: {
    rimPath: 'M30 4H66L92 30V66L66 92H30L4 66V30Z',
    rimColor: '#5FC4D6',
    facePath: 'M32.5 10H63.5L86 32.5V63.5L63.5 86H32.5L10 63.5V32.5Z',
    faceColor: '#14566B',
  },
  sets: {
    rimPath: createLobedPath(6, 40, 54),
    rimColor: '#A9A3C2',
    facePath: ROUND_FACE,
    faceColor: '#453D5E',
  },
};

export function drawMedal(rule: BadgeRule): string[] {
  const medal = MEDALS[rule];
  return [drawPath(medal.rimPath, medal.rimColor), drawPath(medal.facePath, medal.faceColor)];
}
