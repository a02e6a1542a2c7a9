import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { ErrorNotice } from '@/components/ui/States';

interface AuthScreenProps {
  title: string;
  message: string;
  submitLabel: string;
  task: { isRunning: boolean; errorMessage?: string };
  onSubmit: () => void;
  children: ReactNode;
}

export function AuthScreen({ title, message, submitLabel, task, onSubmit, children }: AuthScreenProps) {
  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={submitLabel} isLoading={task.isRunning} onPress={onSubmit} />}
    >
      <PageIntro title={title} message={message} />
      <ErrorNotice message={task.errorMessage} />
      {children}
    </Screen>
  );
}
