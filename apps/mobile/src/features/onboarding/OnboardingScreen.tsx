import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RemindersStep } from './RemindersStep';
import { TermStep } from './TermStep';

function openFirstClassForm(): void {
  router.replace('/');
  router.push('/class/new');
}

export function OnboardingScreen(): ReactNode {
  const [hasTerm, setHasTerm] = useState(false);
  return hasTerm ? (
    <RemindersStep onDone={openFirstClassForm} />
  ) : (
    <TermStep onDone={() => setHasTerm(true)} />
  );
}
