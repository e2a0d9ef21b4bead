import { type Month, utcMonth } from '../calendar/day';
import type { State } from '../store/state';
import { applyEffect, applySteps, type Attributes, decayBetween, NEWBORN } from './attributes';
import { levelOf, type Stage, stageOf } from './growth';
import { type LifeSpan, lifeSpanOf } from './life';

export interface PetStatus {
  attributes: Attributes;
  xp: number;
  level: number;
  stage: Stage;
}

export type PetFacts = Pick<State, 'pet' | 'summaries' | 'sessions' | 'interactions'>;

/** The pet at `now`. Facts dated later wait for their time. */
export function petStatus(facts: PetFacts, now: number): PetStatus {
  const bornAt = facts.pet?.bornAt ?? now;
  const spanIn = (month: Month): LifeSpan | null => {
    const whole = facts.summaries[month]!.life;
    if (!whole || whole.to <= now) return whole;
    const hasCome = (at: number): boolean => at <= now && utcMonth(at) === month;
    return lifeSpanOf(
      bornAt,
      facts.sessions.filter((session) => hasCome(session.startedAt)),
      facts.interactions.filter((interaction) => hasCome(interaction.at)),
    );
  };

  let [attributes, xp, time] = [NEWBORN, 0, bornAt];
  for (const span of (Object.keys(facts.summaries).sort() as Month[]).map(spanIn)) {
    if (!span) continue;
    attributes = applyEffect(attributes, decayBetween(bornAt, time, span.from));
    attributes = applySteps(attributes, span.steps);
    xp += span.xp;
    time = span.to;
  }
  attributes = applyEffect(attributes, decayBetween(bornAt, time, now));
  const level = levelOf(xp);
  return { attributes, xp, level, stage: stageOf(level) };
}
