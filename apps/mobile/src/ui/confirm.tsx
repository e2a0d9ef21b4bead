import type { ReactNode } from 'react';
import { create } from 'zustand';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/text';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  body?: string;
  action: string;
  cancel?: string;
  danger?: boolean;
}

const useAsked = create<{ question?: Question; answer?(yes: boolean): void }>(() => ({}));

/** Closes the open question, if there is one, as declined. */
export const dismissConfirm = (): void => useAsked.getState().answer?.(false);

/** Asks in a sheet, since react-native-web's `Alert` does nothing. */
export function confirm(question: Question): Promise<boolean> {
  dismissConfirm();
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsked.setState({}, true);
      resolve(yes);
    };
    useAsked.setState({ question, answer });
  });
}

export function ConfirmHost(): ReactNode {
  const t = useText(commonText);
  const { question, answer } = useAsked();
  if (!question || !answer) return null;
  return (
    <Sheet title={question.title} onClose={dismissConfirm}>
      {question.body ? <Text tone="muted">{question.body}</Text> : null}
      <Button
        kind={question.danger ? 'danger' : 'primary'}
        label={question.action}
        onPress={() => answer(true)}
        testID="confirm"
      />
      <Button
        kind="plain"
        label={question.cancel ?? t.cancel}
        onPress={dismissConfirm}
        testID="cancel"
      />
    </Sheet>
  );
}
