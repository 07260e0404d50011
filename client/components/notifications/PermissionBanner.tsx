import type { ReactElement } from 'react';
import { useServices } from '@/contexts/services';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { Banner } from '../feedback/Banner';

/** Explains why reminders will not appear on this device. Renders nothing if they will. */
export function PermissionBanner(): ReactElement | null {
  const { reminders } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  switch (permission) {
    case 'denied':
      return (
        <Banner
          icon="bell-off"
          message="Notifications are off, so reminders will not appear."
          action={{ label: 'Open settings', onPress: () => reminders?.openSettings() }}
        />
      );
    case 'undetermined':
      return (
        <Banner
          icon="bell"
          message="Reminders need your permission to appear."
          action={{ label: 'Allow', onPress: requestPermission }}
        />
      );
    case 'unsupported':
      return <Banner icon="smartphone" color="muted" message="Reminders ring in the phone app." />;
    default:
      return null;
  }
}
