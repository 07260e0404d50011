import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import type { Submission } from '@/hooks/forms/useSubmitForm';
import { describeError } from '@/lib/apiError';
import { Button } from '../Button';
import { DetailHeader } from '../entries/DetailHeader';
import { IconButton } from '../IconButton';
import { VStack } from '../Stack';
import { TextButton, type TextButtonProps } from '../TextButton';
import { FormLayout } from './FormLayout';

interface IntroFormProps extends PropsWithChildren {
  art: ReactNode;
  title: string;
  subtitle: string;
  submitLabel: string;
  submission: Pick<Submission, 'submit' | 'isPending' | 'error'>;
  secondaryAction?: TextButtonProps;
  progress?: ReactNode;
  onBack?(): void;
}

/** A full-screen form without a navigation header, for signing in and onboarding. */
export function IntroForm({
  submitLabel,
  submission: { submit, isPending, error },
  secondaryAction,
  progress,
  onBack,
  children,
  ...headerProps
}: IntroFormProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <VStack fill role="form" style={{ paddingTop: insets.top }}>
      <View style={styles.topBar}>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton icon="arrow-left" label="Back" onPress={onBack} />
          </View>
        )}
        {progress}
      </View>
      <FormLayout
        isPending={isPending}
        errorMessage={error ? describeError(error) : undefined}
        footer={
          <>
            <Button label={submitLabel} isPending={isPending} onPress={submit} />
            {secondaryAction && <TextButton {...secondaryAction} />}
          </>
        }
      >
        <View style={children ? styles.header : styles.centeredHeader}>
          <DetailHeader {...headerProps} />
        </View>
        {children}
      </FormLayout>
    </VStack>
  );
}

const styles = StyleSheet.create({
  topBar: { height: sizes.input, alignItems: 'center', justifyContent: 'center' },
  backButton: { position: 'absolute', left: spacing.xs },
  header: { paddingBottom: spacing.sm },
  centeredHeader: { flexGrow: 1, justifyContent: 'center' },
});
