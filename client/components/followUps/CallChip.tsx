import type { ReactElement } from 'react';
import { useDialog } from '@/contexts/dialog';
import { useCallPhone } from '@/hooks/useContacts';
import { useProfile } from '@/hooks/useProfile';
import { listFittingContacts } from '@/lib/contacts';
import type { ContactRole } from '@domain/profile';
import { Chip } from '../Chip';

/** Asks which contact to call if several have `contactRole`, and renders nothing if none has. */
export function CallChip({ contactRole }: { contactRole: ContactRole }): ReactElement | null {
  const contacts = listFittingContacts(useProfile().contacts, contactRole);
  const callPhone = useCallPhone();
  const showDialog = useDialog();
  const actions = contacts.map(({ name, phone }) => ({
    label: `Call ${name}`,
    onPress: () => callPhone(phone),
  }));

  const [firstAction] = actions;
  if (!firstAction) return null;
  if (actions.length === 1) {
    return (
      <Chip
        isStretched
        icon="phone"
        label="Call"
        aria-label={firstAction.label}
        onPress={firstAction.onPress}
      />
    );
  }
  return (
    <Chip
      isStretched
      icon="phone"
      label="Call"
      onPress={() => showDialog({ title: 'Who to call', actions })}
    />
  );
}
