import type { ReactNode } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import type { FormSubmission } from '@/hooks/forms/useFormSubmission';

interface AuthScreenProps {
  title: string;
  message: string;
  submitLabel: string;
  submission: FormSubmission;
  children: ReactNode;
}

export function AuthScreen({ title, message, submitLabel, submission, children }: AuthScreenProps) {
  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={submitLabel} isLoading={submission.isRunning} onPress={submission.submit} />}
    >
      <PageIntro title={title} message={message} />
      <ErrorNotice message={submission.errorMessage} />
      {children}
    </Screen>
  );
}
