import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form checked by the same schema as the server. `submit` runs `save(values)`. A refusal that names fields is
 * shown beside them and any other is `failure`; what was typed stays either way.
 */
export function useSaveForm({ schema, defaults, save }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults });
  const [failure, setFailure] = useState(null);
  const { isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    setFailure(null);
    try {
      await save(values);
    } catch (error) {
      const shown = Object.entries(error.fields ?? {}).filter(([name]) => form.getValues(name) !== undefined);
      for (const [name, message] of shown) form.setError(name, { message }, { shouldFocus: true });
      if (shown.length === 0) setFailure(error);
    }
  });

  return { ...form, isDirty, isSubmitting, failure, submit: async () => isSubmitting || submit() };
}
