import { type Library, textProblem } from '@city-guide/core/library';
import { countCharacters } from '@city-guide/core/text';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showRefusal, tryChange } from '@/stores/libraryActions';
import { showToast } from '@/utils/toast';
import { useConfirmLeave } from './useConfirmLeave';

interface DraftOptions<Fields> {
  /** The stored record, or a new one's first values. */
  base: Fields;
  /** There is something to store even with no edit, as for a new record. */
  unsaved: boolean;
  /** The most characters in each typed field. `name` is required. */
  limits: { [Key in keyof Fields]?: number };
  store: (library: Library, fields: Fields, now: number) => Library;
}

export interface Draft<Fields> {
  fields: Fields;
  edit: (change: Partial<Fields>) => void;
  /** Empty until a save has been tried, so that nothing interrupts typing. */
  errors: { [Key in keyof Fields]?: string };
  /** Saves what there is to save, and goes on only if that worked. */
  saveThen: (next: () => void) => Promise<void>;
  /** Saves, says so, and goes back or elsewhere. */
  saveAndLeave: (leave?: () => void) => Promise<void>;
  /** Leaves with no question about edits, if the deletion happens. */
  leaveAfter: (deletion: Promise<boolean>) => Promise<void>;
}

/** A form over a record. Only edited fields are held, so a sync still shows in the others. */
export function useDraft<Fields extends { name: string }>({
  base,
  unsaved,
  limits,
  store,
}: DraftOptions<Fields>): Draft<Fields> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [edits, setEdits] = useState<Partial<Fields>>({});
  const [tried, setTried] = useState(false);
  const fields = { ...base, ...edits };
  const keys = Object.keys(fields) as (keyof Fields)[];
  const changed = keys.some((key) => JSON.stringify(fields[key]) !== JSON.stringify(base[key]));
  const abandon = useConfirmLeave(changed);

  const errors: Draft<Fields>['errors'] = {};
  for (const key of keys) {
    const [max, text] = [limits[key], String(fields[key] ?? '')];
    const problem = max && textProblem(text, max, key === 'name');
    if (problem) errors[key] = t(`library.text.${problem}`, { max, length: countCharacters(text.trim()) });
  }

  const [after, setAfter] = useState<{ next: () => void }>();
  // The next step waits for the render without edits, or leaving would still ask about them.
  useEffect(() => void after?.next(), [after]);

  async function saveThen(next: () => void): Promise<void> {
    Keyboard.dismiss();
    setTried(true);
    // The field may have scrolled out of sight.
    const [firstError] = Object.values<string | undefined>(errors);
    if (firstError) return showRefusal(firstError);
    if ((changed || unsaved) && !(await tryChange((library, now) => store(library, fields, now)))) return;
    setEdits((current) => (current === edits ? {} : current));
    setAfter({ next });
  }

  const saveAndLeave = (leave = (): void => navigation.goBack()): Promise<void> =>
    saveThen(() => {
      leave();
      showToast(t('library.saved', { name: fields.name.trim() }));
    });

  async function leaveAfter(deletion: Promise<boolean>): Promise<void> {
    if (!(await deletion)) return;
    abandon();
    navigation.goBack();
  }

  return {
    fields,
    edit: (change) => setEdits((current) => ({ ...current, ...change })),
    errors: tried ? errors : {},
    saveThen,
    saveAndLeave,
    leaveAfter,
  };
}
