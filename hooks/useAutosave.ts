import { useEffect, useRef, useState } from 'react';

import type { FieldRule } from '@/domain/validation';
import { t } from '@/i18n';
import { describeProblem } from '@/i18n/describeProblem';
import { editableNumber } from '@/i18n/format';
import { createQueue } from '@/utils/createQueue';
import { registerPendingEdit } from '@/utils/pendingEdits';
import { showError, showProblem } from '@/utils/toast';

const PAUSE_MS = 400;

export interface AutosaveOptions {
  value: string;
  rule: FieldRule;
  numeric?: boolean;
  /** Resolving to false means that the user thought better of it, and the field goes back to `value`. */
  onSave: (value: string) => unknown;
}

interface Edit {
  text: string;
  original: string;
  saved: string;
  saving?: string;
}

/** A field that saves by itself: after a pause, on leaving it, and whenever pending edits are flushed. */
export function useAutosave(options: AutosaveOptions) {
  const { value, rule, numeric } = options;
  const [typed, setTyped] = useState<string | null>(null);
  const [enqueue] = useState(createQueue);
  const edit = useRef<Edit | null>(null);

  function forget() {
    edit.current = null;
    setTyped(null);
  }

  async function save(): Promise<boolean> {
    const current = edit.current;
    if (!current) return true;
    const parsed = rule.safeParse(current.text);
    // "25" may have been saved on the way to an invalid "250", and was never meant.
    const target = parsed.success ? parsed.data : current.original;
    if (target === current.saved) return parsed.success;
    current.saving = target;
    try {
      if ((await options.onSave(target)) === false) {
        forget();
        return false;
      }
      current.saved = target;
      return parsed.success;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  /** Saves, then shows what was understood. Resolves to the stored value, or null if the text was not saved. */
  const finish = () =>
    enqueue(async () => {
      const text = edit.current?.text;
      if (!(await save())) return null;
      const stored = edit.current?.saved ?? value;
      if (edit.current?.text === text) forget();
      return stored;
    });

  const parsed = typed === null ? undefined : rule.safeParse(typed);
  const error = describeProblem(parsed?.error?.issues[0]?.message);

  // On a phone, tapping a button leaves the field focused, so a value set from outside must replace the text.
  useEffect(() => {
    if (edit.current && ![edit.current.saved, edit.current.saving].includes(value)) forget();
  }, [value]);

  const latest = useRef({ save, error });
  useEffect(() => {
    latest.current = { save, error };
  });

  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => void enqueue(latest.current.save), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, enqueue]);

  useEffect(() => {
    const unregister = registerPendingEdit(() => {
      if (latest.current.error) showProblem(t('common.fixFieldsFirst'));
      return enqueue(latest.current.save);
    });
    return () => {
      unregister();
      void enqueue(latest.current.save);
    };
  }, [enqueue]);

  function onChangeText(text: string) {
    edit.current ??= { text, original: value, saved: value };
    edit.current.text = text;
    setTyped(text);
  }

  return {
    input: {
      value: typed ?? (numeric ? editableNumber(value) : value),
      onChangeText,
      onBlur: () => void finish(),
    },
    error,
    finish,
  };
}
