import type { ReactElement } from 'react';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { SplitRow } from '@/components/SplitRow';
import { Text } from '@/components/Text';
import { useDialog } from '@/contexts/dialog';
import { useAction } from '@/hooks/useAction';
import { useCallPhone, useReplaceContact } from '@/hooks/useContacts';
import { deviceRegion } from '@/lib/deviceRegion';
import { formatPhone } from '@domain/phone';
import { CONTACT_ROLE_LABELS, type Contact } from '@domain/profile';

interface ContactRowProps {
  contact: Contact;
  onEdit(): void;
}

export function ContactRow({
  contact: { role, name, phone },
  onEdit,
}: ContactRowProps): ReactElement {
  const callPhone = useCallPhone();
  const showDialog = useDialog();
  const replaceContact = useReplaceContact();
  const removal = useAction('Not removed', () => replaceContact({ role, name, phone }, undefined));

  function confirmRemoval(): void {
    showDialog({
      title: `Remove ${name}?`,
      actions: [{ label: 'Remove', variant: 'danger', onPress: removal.run }],
    });
  }

  function showOptions(): void {
    showDialog({
      title: name,
      actions: [
        { label: 'Edit', icon: 'edit-2', onPress: onEdit },
        { label: 'Remove', icon: 'trash-2', variant: 'danger', onPress: confirmRemoval },
      ],
    });
  }
  return (
    <SplitRow
      leading={<IconBadge icon="phone" color={role === 'emergency' ? 'danger' : 'primary'} />}
      title={name}
      subtitle={CONTACT_ROLE_LABELS[role]}
      control={
        <IconButton
          icon="more-horizontal"
          label={`Options for ${name}`}
          color="muted"
          onPress={showOptions}
        />
      }
      onPress={() => callPhone(phone)}
    >
      <Text variant="label" color="primary">
        Call {formatPhone(phone, deviceRegion)}
      </Text>
    </SplitRow>
  );
}
