import { act, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Keyboard, Platform } from 'react-native';
import { LanguageContext } from '../i18n/text';
import { confirm, ConfirmHost, dismissConfirm } from './confirm';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { createTheme, ThemeContext, useFontSize } from './theme';
import { toast, ToastHost } from './toast';

const ios = Platform.OS === 'ios';
const theme = createTheme({ accent: '#2f7d5b', dark: false, fontSize: 16, lineSpacing: 1.4 });
const modals = () => screen.container.queryAll(({ type }) => type === 'Modal');
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function Page({ sheet }) {
  return (
    <ThemeContext value={theme}>
      <LanguageContext value="en">
        {sheet && <Sheet key={sheet} title={sheet} onClose={() => undefined} />}
        <ConfirmHost />
        <ToastHost />
      </LanguageContext>
    </ThemeContext>
  );
}

jest.useFakeTimers();
beforeEach(() => wait(10_000));

test('a question and a toast show over an open sheet, which iOS allows only in one modal', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await render(<Page sheet="Sounds" />);
  await act(async () => {
    void confirm({ title: 'Sure?', action: 'Yes' });
    toast('Not saved');
  });
  expect(dismiss).toHaveBeenCalledTimes(2);
  expect(modals()).toHaveLength(ios ? 1 : 2);
  const top = within(modals().at(-1));
  expect(top.getByText('Sure?')).toBeOnTheScreen();
  expect(top.getByTestId('toast')).toBe(screen.getByTestId('toast'));

  await screen.rerender(<Page />);
  await wait(200);
  expect(modals()).toHaveLength(1);
  await act(async () => dismissConfirm());
  expect(modals()).toHaveLength(0);
  expect(screen.getByTestId('toast')).toHaveTextContent('Not saved');
});

test('a sheet that takes the place of another waits for iOS to dismiss it', async () => {
  await render(<Page sheet="First" />);
  await screen.rerender(<Page sheet="Second" />);
  expect(modals()).toHaveLength(ios ? 0 : 1);
  await wait(200);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test.each([
  { chosen: 16, fontScale: 1.25, width: 320, size: 20 },
  { chosen: 16, fontScale: 3, width: 320, size: 24 },
  { chosen: 24, fontScale: 2, width: 400, size: 30 },
  { chosen: 24, fontScale: 1, width: 280, size: 24 },
])('size $chosen × $fontScale is $size at width $width', async ({ chosen, size, ...window }) => {
  Dimensions.set({ window: { ...window, height: 800, scale: 2 } });
  const Size = () => <Text>{useFontSize(chosen)}</Text>;
  await render(
    <ThemeContext value={theme}>
      <Size />
    </ThemeContext>,
  );
  expect(screen.getByText(String(size))).toHaveProp('allowFontScaling', false);
});
