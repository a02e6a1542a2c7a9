import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { ErrorNotice } from '@/components/ui/States';
import type { FormSubmission } from '@/hooks/useFormSubmission';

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
