import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { findGoalViolation, type GoalViolation } from '@/domain/goal/bounds';
import { getGoalDraft } from '@/domain/goal/draft';
import type { GoalSubject } from '@/domain/goal/schema';
import { createGoalFormSchema, getGoalFormTexts, getGoalValueText } from '@/domain/input/goalForm';

import { useSchemaForm } from './useSchemaForm';
import { useMember } from '../member/useMember';

/** The goal form's state. `settings` and `violation` follow her typing, and are undefined until every field parses. */
export function useGoalForm(subject: GoalSubject) {
  const member = useMember((state) => state.member);
  const today = useMember((state) => state.today);
  const catalog = useMember((state) => state.catalog);
  const { units } = member.summary.profile;
  const [draft] = useState(() => getGoalDraft(member, subject, today));
  const schema = createGoalFormSchema(subject, draft, units, catalog);
  const form = useSchemaForm(schema, getGoalFormTexts(draft, subject.kind, units));
  const settings = schema.safeParse(useWatch({ control: form.control })).data;

  function applyNearestValidValue(violation: GoalViolation): void {
    if ('nearestDate' in violation) form.setValue('targetDate', violation.nearestDate, { shouldDirty: true });
    if ('nearestValue' in violation) {
      const text = getGoalValueText(violation.nearestValue, subject.kind, units);
      form.setValue('targetValue', text, { shouldDirty: true });
    }
  }

  return {
    form,
    draft,
    settings,
    violation: settings && findGoalViolation(settings, today, units),
    applyNearestValidValue,
  };
}
