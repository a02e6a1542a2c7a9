import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';

import { createSchemaResolver } from './createSchemaResolver';

/** A form that is validated by a domain schema and submits that schema's output. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: DefaultValues<Input>,
) {
  return useForm<Input, unknown, Output>({ resolver: createSchemaResolver(schema), defaultValues });
}
