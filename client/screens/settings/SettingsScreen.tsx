import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useDialog } from '@/contexts/dialog';
import { useServices } from '@/contexts/services';
import { useToast } from '@/contexts/toast';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useAccountExport } from '@/hooks/useExport';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOpenPrivacyPolicy } from '@/hooks/useOpenPrivacyPolicy';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/types/routes';
import { CrashReportsCard } from './CrashReportsCard';
import { PERMISSION_LABELS } from './permissionLabels';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { displayName, email } = useProfile();
  const { signOut, signOutOtherDevices } = useAccount();
  const { permission } = useNotificationPermission();
  const { crashReporter } = useServices();
  const showDialog = useDialog();
  const showToast = useToast();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const accountExport = useAccountExport();
  const otherDevicesSignOut = useAction('Other devices are still signed in', async () => {
    await signOutOtherDevices();
    showToast({ message: 'Other devices signed out' });
  });

  function confirmSignOut(): void {
    showDialog({
      title: 'Sign out?',
      message: 'Your records stay in your account. Reminders and unsaved drafts leave this device.',
      actions: [{ label: 'Sign out', variant: 'primary', onPress: signOut }],
    });
  }

  function confirmOtherDevicesSignOut(): void {
    showDialog({
      title: 'Sign out of other devices?',
      message: 'You stay signed in here. Every other phone and browser will need your password.',
      actions: [{ label: 'Sign them out', variant: 'primary', onPress: otherDevicesSignOut.run }],
    });
  }

  return (
    <ScrollScreen>
      <Card isFlush>
        <ListRow
          leading={<IconBadge icon="user" size={64} />}
          title={displayName}
          subtitle={email}
          onPress={() => navigation.navigate('ProfileForm')}
        />
      </Card>
      <Card isFlush>
        <SettingsRow
          icon="phone"
          title="Contact details"
          subtitle="You, your yard and who to call"
          onPress={() => navigation.navigate('ContactDetails')}
        />
        <SettingsRow
          icon="bell"
          title="Notifications"
          subtitle={permission && PERMISSION_LABELS[permission]}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Card>
      <Section title="Security">
        <Card isFlush>
          <SettingsRow
            icon="key"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SettingsRow
            icon="smartphone"
            title="Sign out of other devices"
            isPending={otherDevicesSignOut.isPending}
            onPress={confirmOtherDevicesSignOut}
          />
        </Card>
      </Section>
      <Section title="Your data">
        <Card isFlush>
          <SettingsRow
            icon="download"
            title="Export my data"
            isPending={accountExport.isPending}
            onPress={accountExport.run}
          />
          <SettingsRow icon="shield" title="Privacy policy" onPress={openPrivacyPolicy} />
          <SettingsRow
            icon="trash-2"
            color="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        {crashReporter && <CrashReportsCard reporter={crashReporter} />}
      </Section>
      <Button label="Sign out" icon="log-out" variant="secondary" onPress={confirmSignOut} />
    </ScrollScreen>
  );
}
