import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/Section';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useShareContactCard } from '@/hooks/useContacts';
import { useProfile } from '@/hooks/useProfile';
import { deviceRegion } from '@/lib/deviceRegion';
import type { ScreenProps } from '@/types/routes';
import { formatPhone } from '@domain/phone';
import { MAX_CONTACT_COUNT } from '@domain/profile';
import { ContactRow } from './ContactRow';
import { SettingsRow } from './SettingsRow';

export function ContactDetailsScreen({ navigation }: ScreenProps<'ContactDetails'>): ReactElement {
  const { displayName, phone, address, yardName, yardAddress, contacts } = useProfile();
  const shareContactCard = useShareContactCard();
  const ownerLines = [phone && formatPhone(phone, deviceRegion), address].filter(Boolean);
  const editProfile = (): void => navigation.navigate('ProfileForm');

  return (
    <ScrollScreen>
      <Card isFlush>
        <SettingsRow
          icon="user"
          title={displayName}
          subtitle={ownerLines.join('\n') || 'Add your phone and address'}
          onPress={editProfile}
        />
        <SettingsRow
          icon="map-pin"
          title={yardName ?? 'Your yard'}
          subtitle={yardAddress ?? 'Add where the horses live'}
          onPress={editProfile}
        />
      </Card>
      <Section title="People to call">
        <Card isFlush>
          {contacts.map((contact, index) => (
            <ContactRow
              key={index}
              contact={contact}
              onEdit={() => navigation.navigate('ContactForm', { index })}
            />
          ))}
          {contacts.length < MAX_CONTACT_COUNT && (
            <SettingsRow
              icon="plus"
              title="Add a person"
              subtitle={
                contacts.length === 0 ? 'Your vet, farrier or emergency contact' : undefined
              }
              onPress={() => navigation.navigate('ContactForm')}
            />
          )}
        </Card>
      </Section>
      <VStack gap="sm">
        <Button label="Share contact card" icon="share" onPress={shareContactCard.run} />
        <Text variant="detail" color="muted" align="center">
          Your name and phone, horses, yard and people to call, for a yard manager or horse-sitter.
        </Text>
      </VStack>
    </ScrollScreen>
  );
}
