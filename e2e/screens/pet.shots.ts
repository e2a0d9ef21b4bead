import { DAY, HOUR } from '@focus/core/calendar/day';
import { sessionDraft } from '@focus/core/testing/drafts';
import { tour } from '../support/shots';

tour('onboarding', async ({ app, open, shot, language }) => {
  await open('/', { fresh: true });
  await app.tap(`language-${language}`);
  await app.page.waitForLoadState('networkidle');
  await shot('onboarding-welcome');
  await app.tap('onboarding-next', 'species-fox');
  await shot('onboarding-species');
  await app.tap('onboarding-next');
  await shot('onboarding-name');
});

tour('the pet, its wardrobe and its badges', async ({ app, open, shot }) => {
  await open('/tasks', {
    history: 'light',
    news: true,
    prepare: async ({ store, clock }) => {
      await store.run(() => ({
        put: [sessionDraft('s', clock.now() - HOUR, clock.zone, { locked: true })],
      }));
    },
  });
  await app.id('celebration').waitFor();
  await shot('pet-celebration');
  await app.id('celebration').waitFor({ state: 'hidden' });
  await app.tap('tab-pet', 'pet-action-bathe');
  await shot('pet-care');
  await app.tap('pet-rename');
  await shot('pet-rename');
  await app.tap('sheet-close', 'pet-wardrobe', 'item-beanie', 'wardrobe-buy', 'item-crown');
  await shot('wardrobe');
  await app.tap('wardrobe-room', 'item-blossom');
  await shot('wardrobe-rooms');
  await app.goto('/achievements');
  await app.id('achievements-tally').waitFor();
  await shot('achievements');
  await app.id('badge-care-every-way').scrollIntoViewIfNeeded();
  await shot('achievements-more');
});

tour('an evolution, and a pet in need', async ({ app, open, shot }) => {
  await open('/pet', {
    prepare: ({ store, clock }) =>
      store.run(({ pet }) => ({
        put: [
          { ...pet, species: 'dragon' },
          ...[1, 2, 3, 4, 5].map((n) =>
            sessionDraft(`s${n}`, clock.now() - n * 4 * HOUR, clock.zone, { actualMin: 170 }),
          ),
        ],
      })),
  });
  await app.id('pet-evolution').waitFor();
  await shot('pet-evolution');
  await app.passMinutes((5 * DAY) / 60_000);
  await app.id('pet-stage-hungry').waitFor();
  await shot('pet-hungry');
});
