import { PET_NAME_MAX, type TextProblem } from '@focus/core/records/text';
import type { ReactNode } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { Field, type FieldProps } from '../../ui/Field';
import { petText } from './text';

type Props = Omit<FieldProps, 'label' | 'error'> & { problem: TextProblem | null };

export function NameField({ problem, ...rest }: Props): ReactNode {
  const t = useText(petText);
  const common = useText(commonText);
  const error = problem && (problem === 'empty' ? t.nameMissing : common.tooLong(PET_NAME_MAX));
  return (
    <Field
      label={t.name}
      error={error}
      returnKeyType="done"
      autoCorrect={false}
      testID="pet-name"
      {...rest}
    />
  );
}
