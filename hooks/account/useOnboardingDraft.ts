import { applyDefaultAnswers } from '@/domain/member/defaultAnswers';
import type { OnboardingAnswers } from '@/domain/member/profile';
import { publicNameSchema } from '@/domain/moderation/publicName';
import { useAuthStore } from '@/stores/auth.store';
import { onboardingStore, type OnboardingDraft } from '@/stores/onboarding.store';

function updateDraft(changes: Partial<OnboardingDraft>): void {
  void onboardingStore.setValue({ ...onboardingStore.getValue(), ...changes });
}

function updateAnswers(changes: Partial<OnboardingAnswers>): void {
  updateDraft({ answers: { ...onboardingStore.getValue().answers, ...changes } });
}

export function useOnboardingDraft() {
  const { value: draft, isLoaded } = onboardingStore.useStore();
  const displayName = useAuthStore((auth) => auth.user?.displayName ?? '');
  const answers = applyDefaultAnswers({ displayName, ...draft.answers });
  const hasAccountName = publicNameSchema.safeParse(displayName).success;
  return { ...draft, answers, isLoaded, hasAccountName, updateDraft, updateAnswers };
}
