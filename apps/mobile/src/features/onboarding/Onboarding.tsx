import { adoptPet } from '@focus/core/pet/adopt';
import type { Species } from '@focus/core/pet/species';
import { PET_NAME_MAX, type TextProblem } from '@focus/core/records/text';
import { LANGUAGES } from '@focus/core/settings/settings';
import { type ReactNode, useState } from 'react';
import { commonText } from '../../i18n/common';
import { deviceLanguage, LANGUAGE_NAMES, LanguageContext } from '../../i18n/text';
import { perform } from '../../state/perform';
import { Button } from '../../ui/Button';
import { Chip, Segmented } from '../../ui/choices';
import { Field } from '../../ui/Field';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { DRAWN_SPECIES, PetFigure } from '../pet/PetFigure';
import { petText } from '../pet/text';
import { onboardingText } from './text';

export function Onboarding(): ReactNode {
  const [step, setStep] = useState(0);
  const [language, setLanguage] = useState(deviceLanguage);
  const [species, setSpecies] = useState<Species>('cat');
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<TextProblem | null>(null);
  const [t, common] = [onboardingText[language], commonText[language]];

  async function next(): Promise<void> {
    if (step < 2) return setStep(step + 1);
    const { refused } = await perform(adoptPet({ language, species, name }));
    if (refused === 'empty' || refused === 'too-long') setProblem(refused);
  }

  return (
    <LanguageContext value={language}>
      <Screen
        kind="full"
        footer={
          <>
            <Button
              label={step < 2 ? t.next : t.finish}
              onPress={() => void next()}
              testID="onboarding-next"
            />
            {step > 0 && (
              <Button small kind="plain" label={common.back} onPress={() => setStep(step - 1)} />
            )}
          </>
        }
      >
        <Column style={{ paddingTop: space.xl }}>
          <ProgressBar label={t.step(step + 1)} value={step + 1} max={3} />
        </Column>
        <Column center gap="sm" style={{ paddingVertical: space.xl }}>
          <PetFigure size={200} />
          <Text variant="title" level={1} center>
            {t.titles[step]}
          </Text>
          <Text tone="muted" center>
            {t.bodies[step]}
          </Text>
        </Column>
        {step === 0 && (
          <Segmented
            label={t.language}
            value={language}
            onChange={setLanguage}
            options={LANGUAGES.map((value) => ({
              value,
              label: LANGUAGE_NAMES[value],
              testID: `language-${value}`,
            }))}
          />
        )}
        {step === 1 && (
          <Row wrap center role="radiogroup" aria-label={t.titles[1]}>
            {DRAWN_SPECIES.map((each) => (
              <Chip
                key={each}
                label={petText[language].species[each]}
                chosen={each === species}
                onPress={() => setSpecies(each)}
                testID={`species-${each}`}
              />
            ))}
          </Row>
        )}
        {step === 2 && (
          <Field
            autoFocus
            label={t.name}
            placeholder={t.namePlaceholder}
            value={name}
            onChangeText={(text) => {
              setName(text);
              setProblem(null);
            }}
            onSubmitEditing={() => void next()}
            error={problem && (problem === 'empty' ? t.nameMissing : common.tooLong(PET_NAME_MAX))}
            testID="pet-name"
          />
        )}
      </Screen>
    </LanguageContext>
  );
}
