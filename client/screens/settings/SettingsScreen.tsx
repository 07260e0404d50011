import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { IconBadge } from '@/components/IconBadge';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListRow } from '@/components/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/types/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { displayName, email } = useProfile();
  const { signOut } = useAccount();

  return (
    <ScrollScreen>
      <DetailHeader
        art={<IconBadge icon="user" size={72} />}
        title={displayName}
        subtitle={email}
      />
      <Card isFlush>
        <ListRow
          leading={<IconBadge icon="user" />}
          title="Display name"
          onPress={() => navigation.navigate('DisplayName')}
        />
      </Card>
      <Button label="Sign out" icon="log-out" variant="secondary" onPress={signOut} />
    </ScrollScreen>
  );
}
