import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHorseLookup } from '@/hooks/useHorses';
import type { CalendarEntry } from '@/lib/calendar';
import { formatTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { CALENDAR_KINDS } from './CalendarDot';

const DETAIL_ROUTES = {
  health: 'HealthRecordDetail',
  followUp: 'HealthRecordDetail',
  appointment: 'AppointmentDetail',
  training: 'TrainingSessionDetail',
  reminder: 'ReminderDetail',
} as const;

export function DayEntries({ entries }: { entries: CalendarEntry[] }): ReactElement {
  const navigation = useAppNavigation();
  const findHorse = useHorseLookup();

  if (entries.length === 0) {
    return (
      <Card>
        <Text color="muted">Nothing on this day.</Text>
      </Card>
    );
  }

  return (
    <Card isFlush>
      {entries.map(({ kind, id, horseId, label, at }) => {
        const { icon, color, label: kindLabel } = CALENDAR_KINDS[kind];
        return (
          <ListRow
            key={`${kind}:${id}`}
            leading={<IconBadge icon={icon} color={color} />}
            title={label}
            subtitle={joinDetails(findHorse(horseId)?.name, kindLabel, at && formatTime(at))}
            onPress={() => navigation.navigate(DETAIL_ROUTES[kind], { id })}
          />
        );
      })}
    </Card>
  );
}
