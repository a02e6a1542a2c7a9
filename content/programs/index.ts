import type { Program } from '@/domain/catalog/schema';

import { advancedPrograms } from './advancedPrograms';
import { beginnerPrograms } from './beginnerPrograms';
import { buildProgram } from './buildProgram';
import { gentleProgram } from './gentleProgram';
import { intermediatePrograms } from './intermediatePrograms';
import { postnatalPrograms } from './postnatalPrograms';
import { pregnancyPrograms } from './pregnancyPrograms';

export const programs: Program[] = [
  ...beginnerPrograms,
  ...intermediatePrograms,
  ...advancedPrograms,
  ...pregnancyPrograms,
  ...postnatalPrograms,
  gentleProgram,
].map(buildProgram);
