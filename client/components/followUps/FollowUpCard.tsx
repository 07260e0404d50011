import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHorseLookup } from '@/hooks/useHorses';
import { joinDetails } from '@/lib/format/text';
import { HEALTH_TYPE_LABELS, type FollowUp } from '@domain/healthRecord';
import { Card } from '../Card';
import { HEALTH_TYPE_ICONS } from '../entries/typeIcons';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { FollowUpActions } from './FollowUpActions';
import { FollowUpTag } from './FollowUpTag';

export function FollowUpCard({ followUp }: { followUp: FollowUp }): ReactElement {
  const navigation = useAppNavigation();
  const findHorse = useHorseLookup();
  const { id, horseId, type, title } = followUp;

  return (
    <Card isFlush>
      <ListRow
        leading={<IconBadge icon={HEALTH_TYPE_ICONS[type]} color="health" />}
        title={title}
        subtitle={joinDetails(findHorse(horseId)?.name, HEALTH_TYPE_LABELS[type])}
        onPress={() => navigation.navigate('HealthRecordDetail', { id })}
      >
        <FollowUpTag record={followUp} />
      </ListRow>
      <View style={styles.actions}>
        <FollowUpActions key={id} followUp={followUp} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
