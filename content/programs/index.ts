import type { Program } from '@/domain/catalog/schema';

import { advancedPrograms } from './advancedPrograms';
import { beginnerPrograms } from './beginnerPrograms';
import { buildProgram } from './buildProgram';
import { gentleProgram } from './gentleProgram';
import { gymPrograms } from './gymPrograms';
import { intermediatePrograms } from './intermediatePrograms';
import { postnatalPrograms } from './postnatalPrograms';
import { pregnancyPrograms } from './pregnancyPrograms';

export const programs: Program[] = [
  ...beginnerPrograms,
  ...intermediatePrograms,
  ...advancedPrograms,
  ...gymPrograms,
  ...pregnancyPrograms,
  ...postnatalPrograms,
  gentleProgram,
].map(buildProgram);
