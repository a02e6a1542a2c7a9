import { z } from 'zod/v3';

import { countDaysBetween, type DateKey } from '@/domain/dates';
import { applyDefaultAnswers, type ResolvedAnswers } from '@/domain/member/defaultAnswers';
import { onboardingAnswersSchema, type OnboardingAnswers } from '@/domain/member/profile';
import { dateKeySchema } from '@/domain/validation';
import { validation } from '@/locales/en/validation';

import { ScriptError } from '../support/runScript';

const MAX_REPORTED_ISSUES = 20;
const MAX_PREGNANCY_WEEKS = 42;

/** A domain schema's custom message is a key of this table. */
const MESSAGES_BY_KEY: Record<string, string> = validation;

export interface PlanRequest {
  joined: DateKey;
  answers: ResolvedAnswers;
}

/** Adds a name and a goal, which onboarding requires. */
function resolveAnswers(givenAnswers: Partial<OnboardingAnswers>): ResolvedAnswers {
  return applyDefaultAnswers({
    displayName: 'Member',
    goals: ['buildMuscle'],
    ...givenAnswers,
  });
}

/** Rejects the combinations that onboarding cannot produce, and that the planner would silently ignore. */
function checkPregnancyAnswers({ joined, answers }: PlanRequest, context: z.RefinementCtx): void {
  const { pregnancyStatus, dueDate, birthDate, hadCaesarean } = answers;
  const addIssue = (field: keyof OnboardingAnswers, message: string) =>
    context.addIssue({ code: 'custom', path: ['answers', field], message });

  if (dueDate && pregnancyStatus === 'none') addIssue('dueDate', 'Requires pregnancyStatus "pregnant"');
  if (pregnancyStatus !== 'postnatal') {
    if (birthDate) addIssue('birthDate', 'Requires pregnancyStatus "postnatal"');
    if (hadCaesarean) addIssue('hadCaesarean', 'Requires pregnancyStatus "postnatal"');
  }
  if (dueDate && countDaysBetween(joined, dueDate) > MAX_PREGNANCY_WEEKS * 7)
    addIssue('dueDate', `Must be within ${MAX_PREGNANCY_WEEKS} weeks of joined (${joined})`);
  if (birthDate && birthDate > joined) addIssue('birthDate', `Must not be after joined (${joined})`);
}

const planRequestsSchema = z
  .object({
    joined: dateKeySchema.pipe(z.string().startsWith('20', 'Expected a year from 2000 to 2099')),
    answers: onboardingAnswersSchema.partial().default({}),
  })
  .strict()
  // Unlike a refinement, a transform runs only if every field is valid.
  .transform(({ joined, answers }, context): PlanRequest => {
    const request = { joined, answers: resolveAnswers(answers) };
    checkPregnancyAnswers(request, context);
    return request;
  })
  .array();

const describeIssue: z.ZodErrorMap = (issue, { data, defaultError }) => {
  const isDateIssue = issue.code === 'invalid_string' && issue.validation === 'date';
  return { message: isDateIssue ? `Expected a date as YYYY-MM-DD, received "${data}"` : defaultError };
};

function formatIssue({ path: [entryIndex, ...fieldPath], message }: z.ZodIssue): string {
  const fieldText = fieldPath.length > 0 ? `, field ${fieldPath.join('.')}` : '';
  return `Entry ${Number(entryIndex) + 1}${fieldText}: ${MESSAGES_BY_KEY[message] ?? message}`;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder drops a byte-order mark, which JSON.parse rejects.
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new ScriptError(`FILE is not valid UTF-8 JSON: ${(error as Error).message}`);
  }
}

/** Parses a JSON array of `{joined, answers}`. Throws `ScriptError` with the entry and field of each issue. */
export function parsePlanRequests(bytes: Uint8Array): PlanRequest[] {
  const entries = parseJson(bytes);
  if (!Array.isArray(entries)) throw new ScriptError('FILE must hold a JSON array of {joined, answers}');
  const result = planRequestsSchema.safeParse(entries, { errorMap: describeIssue });
  if (result.success) return result.data;

  const { issues } = result.error;
  const lines = issues.slice(0, MAX_REPORTED_ISSUES).map(formatIssue);
  if (issues.length > lines.length) lines.push(`Showing ${lines.length} of ${issues.length} errors`);
  throw new ScriptError(lines.join('\n'));
}
