import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useToday } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { useToast } from '@/contexts/toast';
import { useAction } from '@/hooks/useAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { formatDayAndTime } from '@/lib/format/dates';
import type { Reminders } from '@/types/reminders';
import type { ScreenProps } from '@/types/routes';
import { PERMISSION_LABELS } from './permissionLabels';
import { SettingsRow } from './SettingsRow';

function DeviceSettings({ reminders }: { reminders: Reminders }): ReactElement {
  const today = useToday();
  const showToast = useToast();
  const { permission } = useNotificationPermission();
  const {
    pending,
    hasOverdueSummary,
    setOverdueSummary,
    openExactAlarmSettings,
    sendTestNotification,
  } = useNotificationSettings();
  const testNotification = useAction('Not sent', async () => {
    await sendTestNotification();
    showToast({ message: 'It will arrive in a few seconds' });
  });

  return (
    <>
      <PermissionBanner />
      <Card isFlush>
        <SettingsRow
          icon="sliders"
          title="System settings"
          subtitle={permission && PERMISSION_LABELS[permission]}
          onPress={() => reminders.openSettings()}
        />
        {reminders.openExactAlarmSettings && (
          <SettingsRow
            icon="clock"
            title="Alarms and reminders"
            subtitle="Allow this, or a reminder can be up to an hour late"
            onPress={openExactAlarmSettings}
          />
        )}
        {permission === 'granted' && (
          <SettingsRow
            icon="send"
            title="Send a test notification"
            onPress={testNotification.run}
          />
        )}
      </Card>
      <Card>
        <SwitchRow
          label="Monday summary"
          description="One reminder each Monday morning while anything is overdue"
          value={hasOverdueSummary}
          onChange={setOverdueSummary}
        />
      </Card>
      <Section title="Scheduled on this device">
        <Card isFlush>
          {pending?.length === 0 && (
            <SettingsRow icon="bell-off" color="muted" title="Nothing scheduled" />
          )}
          {pending?.map(({ id, at, title }) => (
            <SettingsRow
              key={id}
              icon="bell"
              color="reminder"
              title={formatDayAndTime(at, today)}
              subtitle={title}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const { reminders } = useServices();
  return (
    <ScrollScreen>
      {reminders ? (
        <DeviceSettings reminders={reminders} />
      ) : (
        <EmptyState
          art={<Illustration name="calendar" />}
          title="Reminders ring in the phone app"
          message="Open Trotwell on your phone to pick up what you set here."
          action={{ label: 'See what’s due', onPress: () => navigation.navigate('FollowUps') }}
        />
      )}
    </ScrollScreen>
  );
}
