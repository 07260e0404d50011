import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/art/Logo';
import { Button } from '@/components/Button';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { FormLayout } from '@/components/forms/FormLayout';
import { VStack } from '@/components/Stack';
import { spacing } from '@/constants/theme';
import type { Submission } from '@/hooks/forms/useSubmitForm';
import { describeError } from '@/lib/apiError';

interface AuthFormProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  submitLabel: string;
  submission: Submission;
}

export function AuthForm({
  title,
  subtitle,
  submitLabel,
  submission: { submit, isPending, error },
  children,
}: AuthFormProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <VStack fill role="form" style={{ paddingTop: insets.top }}>
      <FormLayout
        errorMessage={error ? describeError(error) : undefined}
        footer={<Button label={submitLabel} isPending={isPending} onPress={submit} />}
      >
        <View style={{ paddingTop: spacing.xxl, paddingBottom: spacing.sm }}>
          <DetailHeader art={<Logo size={80} />} title={title} subtitle={subtitle} />
        </View>
        {children}
      </FormLayout>
    </VStack>
  );
}
