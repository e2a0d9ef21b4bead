import { sessionDraft } from '@focus/core/testing/drafts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openPage } from '../../navigation/routes';
import { clock } from '../../platform/clock';
import { store } from '../../state/store';
import { find, launchApp, tap, type } from '../../testing/phone';

test('a pet evolves, is fed, renamed and dressed, and earns its badges', async () => {
  const sessions = () =>
    [1, 2, 3, 4, 5].map((n) =>
      sessionDraft(`s${n}`, clock.now() - n * 4 * 3_600_000, clock.zone, { actualMin: 160 }),
    );
  await launchApp({ prepare: () => store.run(() => ({ put: sessions() })) });
  expect(await find('pet-line')).toHaveTextContent(/\w/);
  expect(await find('celebration')).toHaveTextContent(/Mochi has grown up/);

  await tap('tab-pet');
  await find('pet-evolution');
  await tap('pet-action-feed');
  await find('pet-stage-feed');
  expect(screen.getByTestId('wallet-coins')).toHaveTextContent('159');

  await tap('pet-rename');
  await type('pet-name', 'Pip');
  await tap('confirm');
  expect(await screen.findByText('Pip')).toBeOnTheScreen();

  await tap('pet-wardrobe', 'item-sprout', 'wardrobe-buy');
  await waitFor(() => expect(screen.getByTestId('wardrobe-coins')).toHaveTextContent('129'));

  await act(() => openPage('Achievements'));
  expect(await find('badge-level-5')).toHaveAccessibleName(/Unlocked on/);
  expect(await find('badge-level-15')).toHaveAccessibleName(/Locked, 5 \/ 15/);
});
