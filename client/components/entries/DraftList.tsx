import type { ReactElement } from 'react';
import { useToday } from '@/contexts/clock';
import { useDialog } from '@/contexts/dialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardDraft, useDiscardDraftIfSaved, useDrafts } from '@/hooks/useDrafts';
import { useHorseLookup } from '@/hooks/useHorses';
import type { Draft, DraftKind } from '@/lib/drafts';
import { formatRelativeDay } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { isValidDay } from '@domain/fields';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { IconButton } from '../IconButton';
import { SplitRow } from '../SplitRow';
import { VStack } from '../Stack';
import { ENTRY_KINDS } from './entryKinds';

function DraftRow({ draft, onResume }: { draft: Draft; onResume(): void }): ReactElement {
  const today = useToday();
  const findHorse = useHorseLookup();
  const showDialog = useDialog();
  const discardDraft = useDiscardDraft();
  useDiscardDraftIfSaved(draft);
  const { horseId, date } = draft.values;
  const { label, color } = ENTRY_KINDS[draft.kind];

  function confirmDiscard(): void {
    showDialog({
      title: 'Discard this draft?',
      actions: [{ label: 'Discard', variant: 'danger', onPress: () => discardDraft(draft.id) }],
    });
  }

  return (
    <Card isFlush>
      <SplitRow
        leading={<IconBadge icon="edit-3" color={color} />}
        title="Resume draft"
        subtitle={joinDetails(
          label,
          findHorse(horseId)?.name,
          isValidDay(date) && formatRelativeDay(date, today),
        )}
        control={
          <IconButton icon="x" label="Discard draft" color="muted" onPress={confirmDiscard} />
        }
        onPress={onResume}
      />
    </Card>
  );
}

interface DraftListProps {
  /** Set inside a form: lists the other drafts of its kind, and resuming one replaces the form. */
  openForm?: { kind: DraftKind; id: string };
}

export function DraftList({ openForm }: DraftListProps): ReactElement | null {
  const navigation = useAppNavigation();
  const drafts = useDrafts().filter(
    ({ kind, id }) => !openForm || (kind === openForm.kind && id !== openForm.id),
  );
  if (drafts.length === 0) return null;

  const openScreen = openForm ? navigation.replace : navigation.push;
  return (
    <VStack gap="sm">
      {drafts.map((draft) => (
        <DraftRow
          key={draft.id}
          draft={draft}
          onResume={() => openScreen(ENTRY_KINDS[draft.kind].formRoute, { draftId: draft.id })}
        />
      ))}
    </VStack>
  );
}
