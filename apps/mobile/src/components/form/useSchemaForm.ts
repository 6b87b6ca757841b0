import { errorCatalog, Refusal } from '@crm/core/contract';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from '@/hooks';
import { errorText, i18n } from '@/services/i18n';

function issueText(issue: z.core.$ZodIssue): string {
  const code: unknown = issue.code === 'custom' && issue.params?.code;
  const known = typeof code === 'string' && errorCatalog.get(code);
  if (known) return errorText(new Refusal(known.status, code, known.message));
  if (issue.input == null || (typeof issue.input === 'string' && issue.input.trim() === ''))
    return i18n.t('common.required');
  if (issue.code === 'too_small')
    return i18n.t(issue.origin === 'string' ? 'common.tooShort' : 'common.tooSmall', { limit: issue.minimum });
  if (issue.code === 'too_big')
    return i18n.t(issue.origin === 'string' ? 'common.tooLong' : 'common.tooBig', { limit: issue.maximum });
  return issue.code === 'custom' ? issue.message : i18n.t('common.invalid');
}

/** Rewords a schema's issues for the user. A schema's own messages outrank zod's error maps, so this runs after it. */
function translated<Output, Input>(schema: z.ZodType<Output, Input>) {
  const validate = (values: unknown) => {
    const { data, error } = schema.safeParse(values, { reportInput: true });
    return error
      ? { issues: error.issues.map((issue) => ({ path: issue.path, message: issueText(issue) })) }
      : { value: data };
  };
  return { '~standard': { version: 1 as const, vendor: 'zod', validate } };
}

/** A form checked by the same schema as its route. `save.run` validates, then calls `onSave` once. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  onSave: (values: Output) => unknown,
) {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: standardSchemaResolver<Input, unknown, Output>(translated(schema)),
  });
  const save = useAction(() => form.handleSubmit((values) => onSave(values))());
  return { ...form, save };
}
