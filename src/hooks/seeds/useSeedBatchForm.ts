import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { SEED_DATE_FIELDS } from '../../constants/seeds';
import type { SeedBatchFields, SeedBatchSummary } from '../../utils/domain/seeds/seedBatch';
import {
  createSeedBatchEdit,
  createSeedBatchFormSchema,
  type SeedBatchFormValues,
  toSeedBatchFormValues,
} from '../../utils/domain/seeds/seedBatchForm';
import { useToday } from '../useToday';
import { useAddSeedBatch, useEditSeedBatch } from './useSeedBatchCommands';

interface SeedBatchForm {
  form: UseFormReturn<SeedBatchFormValues, unknown, SeedBatchFields>;
  /** Resolves to the id of the saved batch. */
  saveBatch: (fields: SeedBatchFields) => Promise<string>;
}

/** A change to one of these can cause or resolve an error in another. */
const INTERDEPENDENT_FIELDS = [...SEED_DATE_FIELDS, 'seedCount', 'germinatedCount'] as const;

/** `editedBatch` is `undefined` for a new batch. */
export function useSeedBatchForm(
  editedBatch: SeedBatchSummary | undefined,
  initialFields: SeedBatchFields,
): SeedBatchForm {
  const today = useToday();
  const addSeedBatch = useAddSeedBatch();
  const editSeedBatch = useEditSeedBatch();
  const [batch] = useState(editedBatch);
  const resolver = useMemo(
    () => zodResolver(createSeedBatchFormSchema({ batch, today })),
    [batch, today],
  );
  const form = useForm({
    defaultValues: toSeedBatchFormValues(initialFields),
    resolver,
    mode: 'onChange',
  });

  useEffect(
    () =>
      form.subscribe({
        name: INTERDEPENDENT_FIELDS,
        formState: { values: true },
        callback: () => void form.trigger(INTERDEPENDENT_FIELDS),
      }),
    [form],
  );

  async function saveBatch(fields: SeedBatchFields): Promise<string> {
    if (!batch) return addSeedBatch.mutateAsync(fields);
    await editSeedBatch.mutateAsync({
      seedBatchId: batch.id,
      edit: createSeedBatchEdit(batch, fields),
    });
    return batch.id;
  }

  return { form, saveBatch };
}
