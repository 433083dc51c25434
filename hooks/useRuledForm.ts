import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/** A form that checks its fields as they are typed, and submits them as they are to be stored. */
export const useRuledForm = <Typed extends FieldValues, Stored>(
  schema: z.ZodType<Stored, Typed>,
  initial: Typed,
) =>
  useForm<Typed, unknown, Stored>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
    mode: 'onChange',
  });
