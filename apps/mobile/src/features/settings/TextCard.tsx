import { changeSettings, FONT_SIZE, LINE_SPACING } from '@focus/core/settings/settings';
import { type ReactNode, useRef, useState } from 'react';
import { useText } from '../../i18n/text';
import { perform } from '../../state/perform';
import { useStore } from '../../state/store';
import { Card } from '../../ui/layout';
import { SliderField } from '../../ui/SliderField';
import { Preview } from './Preview';
import { settingsText } from './text';

type Sizes = { fontSize?: number; lineSpacing?: number };

/** The preview follows the finger. The app follows once it rests, so that the slider stays under it. */
const REST_MS = 500;

export function TextCard(): ReactNode {
  const t = useText(settingsText);
  const settings = useStore((state) => state.settings);
  const [draft, setDraft] = useState<Sizes>({});
  // It outlives the screen on purpose: leaving at once must still save.
  const saving = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { fontSize, lineSpacing } = { ...settings, ...draft };

  function change(sizes: Sizes): void {
    const next = { ...draft, ...sizes };
    setDraft(next);
    clearTimeout(saving.current);
    saving.current = setTimeout(async () => {
      await perform(changeSettings(next));
      setDraft((latest) => (latest === next ? {} : latest));
    }, REST_MS);
  }

  return (
    <Card gap="sm">
      <SliderField
        label={t.fontSize}
        value={fontSize}
        shown={String(fontSize)}
        {...FONT_SIZE}
        onChange={(value) => change({ fontSize: value })}
        testID="font-size"
      />
      <SliderField
        label={t.lineSpacing}
        value={Math.round(lineSpacing * 10)}
        shown={lineSpacing.toFixed(1)}
        min={LINE_SPACING.min * 10}
        max={LINE_SPACING.max * 10}
        onChange={(tenths) => change({ lineSpacing: tenths / 10 })}
        testID="line-spacing"
      />
      <Preview fontSize={fontSize} lineSpacing={lineSpacing} />
    </Card>
  );
}
