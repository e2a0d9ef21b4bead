import { renamePet } from '@focus/core/pet/adopt';
import type { TextProblem } from '@focus/core/records/text';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { perform } from '../../state/perform';
import { Button, IconButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { NameField } from './NameField';
import { petText } from './text';

/** What was typed outlives the sheet, so closing it by accident loses nothing. */
export function RenameButton({ name }: { name: string }): ReactNode {
  const t = useText(petText);
  const common = useText(commonText);
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState<string | null>(null);
  const [problem, setProblem] = useState<TextProblem | null>(null);

  async function save(): Promise<void> {
    const { refused } = await perform(renamePet(typed ?? name));
    if (refused === 'write-failed') return;
    if (refused) return setProblem(refused);
    setOpen(false);
    setTyped(null);
  }

  return (
    <>
      <IconButton
        glyph={Pencil}
        label={t.rename}
        onPress={() => setOpen(true)}
        testID="pet-rename"
      />
      {open && (
        <Sheet title={t.rename} onClose={() => setOpen(false)}>
          <NameField
            autoFocus
            value={typed ?? name}
            problem={problem}
            onChangeText={(text) => {
              setTyped(text);
              setProblem(null);
            }}
            onSubmitEditing={() => void save()}
          />
          <Button label={common.save} onPress={() => void save()} testID="confirm" />
        </Sheet>
      )}
    </>
  );
}
