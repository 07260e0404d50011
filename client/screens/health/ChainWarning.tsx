import type { ReactElement } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { useRecheckChain } from '@/hooks/useFollowUps';

export function ChainWarning({ recordId }: { recordId: string }): ReactElement | null {
  const chain = useRecheckChain(recordId);
  if (chain.length < 2) return null;
  return (
    <Banner
      icon="alert-triangle"
      message="Moving this record to another horse takes it out of its timeline for good."
    />
  );
}
