import { zodResolver } from '@hookform/resolvers/zod';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type * as z from 'zod';
import { ApiError } from '@/lib/apiError';

export interface Submission {
  submit(): void;
  isPending: boolean;
  /** The failure of the last attempt, unless it is shown at a field. */
  error: unknown;
  hasSucceeded: boolean;
  hasUnsavedChanges: boolean;
  /** Present if unsaved changes are kept as a draft. */
  discardDraft?(): void;
}

export interface SubmitForm<Fields extends FieldValues> {
  form: UseFormReturn<Fields>;
  submission: Submission;
}

interface SubmitFormOptions<Fields, Result> {
  schema: z.ZodType<Fields>;
  defaultValues: NoInfer<Partial<Fields>>;
  send(fields: Fields): Promise<Result>;
  onSuccess?(result: Result): void;
}

/** Validates with `schema`, sends one request at a time, and keeps the input on failure. */
export function useSubmitForm<Fields extends FieldValues, Result>({
  schema,
  defaultValues,
  send,
  onSuccess,
}: SubmitFormOptions<Fields, Result>): SubmitForm<Fields> {
  const form = useForm<Fields>({
    resolver: zodResolver(schema as z.ZodType<Fields, Fields>),
    defaultValues: defaultValues as DefaultValues<Fields>,
  });
  const { dirtyFields, errors, isSubmitting } = form.formState;
  const [error, setError] = useState<unknown>();
  const [success, setSuccess] = useState<{ result: Result }>();
  // `isSubmitting` updates a render too late to stop a double tap.
  const isInFlight = useRef(false);

  // An effect, so that the unsaved-changes guard is off before `onSuccess` navigates.
  const reportSuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  useEffect(() => {
    if (success) reportSuccess(success.result);
  }, [success]);

  // The library revalidates only the edited field, but another field can fix a broken rule.
  const hasRuleError = Object.values(errors).some((fieldError) => fieldError?.type === 'custom');
  const { subscribe, trigger } = form;
  useEffect(() => {
    if (hasRuleError) return subscribe({ formState: { values: true }, callback: () => trigger() });
  }, [hasRuleError, subscribe, trigger]);

  function showFailure(failure: unknown, fields: Fields): void {
    const messages = Object.entries(failure instanceof ApiError ? failure.fields : {});
    const fieldMessages = messages.filter(([name]) => name in fields);
    for (const [name, message] of fieldMessages) {
      form.setError(name as Path<Fields>, { message }, { shouldFocus: true });
    }
    if (fieldMessages.length === 0) setError(failure);
  }

  async function sendFields(fields: Fields): Promise<void> {
    Keyboard.dismiss();
    try {
      setSuccess({ result: await send(fields) });
      void notificationAsync(NotificationFeedbackType.Success);
    } catch (failure) {
      showFailure(failure, fields);
    }
  }

  async function submit(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setError(undefined);
    await form.handleSubmit(sendFields)();
    isInFlight.current = false;
  }

  const hasSucceeded = success !== undefined;
  const hasUnsavedChanges = Object.keys(dirtyFields).length > 0 && !hasSucceeded;
  return {
    form,
    submission: { submit, isPending: isSubmitting, error, hasSucceeded, hasUnsavedChanges },
  };
}
