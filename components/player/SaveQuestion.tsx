import { Button, type ButtonProps } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { Card } from '@/components/ui/layout/Card';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Illustration } from '@/components/workouts/Illustration';
import type { Workout } from '@/domain/catalog/schema';

/** What she must answer before a session is logged. */
export interface SaveQuestion {
  title: string;
  message: string;
  /** The first is emphasised. */
  answers: Pick<ButtonProps, 'label' | 'onPress'>[];
}

function AnswerButtons({ answers }: Pick<SaveQuestion, 'answers'>) {
  return answers.map((answer, index) => (
    <Button key={answer.label} variant={index === 0 ? 'filled' : 'neutral'} {...answer} />
  ));
}

export function SaveQuestionScreen({ question, workout }: { question: SaveQuestion; workout: Workout }) {
  return (
    <Screen header={<ScreenHeader />} footer={<AnswerButtons answers={question.answers} />}>
      <PageIntro title={question.title} message={question.message} />
      <Card>
        <Illustration mediaId={workout.posterId} />
      </Card>
    </Screen>
  );
}

export function SaveQuestionSheet({ question, onClose }: { question: SaveQuestion; onClose: () => void }) {
  return (
    <Sheet title={question.title} onClose={onClose}>
      <Text color="muted">{question.message}</Text>
      <AnswerButtons answers={question.answers} />
    </Sheet>
  );
}
