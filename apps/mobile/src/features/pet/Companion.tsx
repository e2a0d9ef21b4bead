import type { ReactNode } from 'react';
import { PetFigure } from './PetFigure';

export interface CompanionProps {
  width: number;
  /** Chooses the scene. */
  soundId: string | null;
  activity: 'working' | 'resting' | 'celebrating';
}

/** The pet beside the timer and on the result, in a picture three quarters as high as wide. */
export function Companion({ width }: CompanionProps): ReactNode {
  return <PetFigure size={width * 0.75} />;
}
