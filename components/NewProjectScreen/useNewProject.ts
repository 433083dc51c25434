import { router } from 'expo-router';
import { useState } from 'react';

import type { Template } from '@/domain/types';
import type { ProjectDetails } from '@/domain/validation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuledForm } from '@/hooks/useRuledForm';
import { rules } from '@/i18n/rules';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { setPreferences } from '@/redux/preferencesSlice';
import { createProject } from '@/redux/projectThunks';
import { createProjectFromTemplate } from '@/redux/templateUseThunks';
import { historyRecorded } from '@/utils/historyRecorded';
import { newId } from '@/utils/newId';

/** The New Project form, and its ways of starting. `given` is the template whose "Use" led here. */
export function useNewProject(given?: Template) {
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const currency = useAppSelector((state) => state.company.defaultCurrency);
  const lastTrade = useAppSelector((state) => state.preferences.lastTrade);
  const form = useRuledForm(rules.projectDetails, {
    title: given?.name ?? '',
    clientName: '',
    clientContact: '',
    siteAddress: '',
    trade: given?.trade ?? lastTrade,
    currency,
  });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);

  async function open({ trade }: ProjectDetails) {
    await dispatch(setPreferences({ lastTrade: trade, catalogueTrade: trade }));
    allowLeaving();
    router.replace({ pathname: '/project/[id]', params: { id } });
  }

  const start = (from: 'photos' | 'blank') =>
    form.handleSubmit(async (details) => {
      await dispatch(createProject(id, details));
      await open(details);
      if (from === 'blank') return;
      await historyRecorded();
      router.push({ pathname: '/project/[id]/capture', params: { id } });
    })();

  /** The template gives the title and trade, unless the user has. `closePicker` uncovers the form or the editor. */
  async function startFromTemplate(template: Template, closePicker?: () => void) {
    const typed = form.getValues();
    const { data: details } = rules.projectDetails.safeParse({
      ...typed,
      title: typed.title.trim() || template.name,
      trade: dirtyFields.trade ? typed.trade : template.trade,
    });
    if (details) await dispatch(createProjectFromTemplate(id, details, template.id));
    closePicker?.();
    await (details ? open(details) : form.trigger(undefined, { shouldFocus: true }));
  }

  return { form, start, startFromTemplate };
}
