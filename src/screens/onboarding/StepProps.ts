import type { ReactNode } from 'react';

export interface StepProps {
  header: ReactNode;
  onComplete(): void;
}
