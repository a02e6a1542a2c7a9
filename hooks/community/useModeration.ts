import { useState } from 'react';

import { isCommunityMember } from '@/domain/community/membership';
import { reportFormSchema, type ReportTarget } from '@/domain/moderation/reports';
import { getBackend } from '@/lib/services';
import { useMemberStore } from '@/stores/member.store';

import { useFormSubmission } from '../forms/useFormSubmission';
import { useSchemaForm } from '../forms/useSchemaForm';

export function useIsSuspended(): boolean {
  return useMemberStore(({ account }) => Boolean(account?.suspendedAt));
}

export function useIsCommunityMember(): boolean {
  return useMemberStore(
    ({ account, member }) => account !== null && member !== null && isCommunityMember(account),
  );
}

export function useReportForm(target: ReportTarget) {
  const [isSent, setIsSent] = useState(false);
  const form = useSchemaForm(reportFormSchema, { note: '' });
  const submission = useFormSubmission(form, async (values) => {
    await (await getBackend()).callables.submitReport({ ...values, target });
    setIsSent(true);
  });
  return { control: form.control, submission, isSent };
}
