import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

interface ZodFormOptions<Values, Output> {
  defaultValues: Values;
  schema: z.ZodType<Output>;
  /** Converts what the fields hold, such as numbers as text, to the input of `schema`. */
  toSchemaInput?: (values: Values) => unknown;
}

/** A form validated by `schema`. An issue appears on the field that is named as the path. */
export function useZodForm<Values extends FieldValues, Output>({
  defaultValues,
  schema,
  toSchemaInput = (values) => values,
}: ZodFormOptions<Values, Output>): UseFormReturn<Values, unknown, Output> {
  const formSchema: z.ZodType<Output, Values> = z
    .custom<Values>()
    .transform(toSchemaInput)
    .pipe(schema);
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(formSchema),
  });
}
