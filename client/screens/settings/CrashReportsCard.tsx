import { useState, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/useAction';
import type { CrashReporter } from '@/types/services';

export function CrashReportsCard({ reporter }: { reporter: CrashReporter }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(() => reporter.isEnabled());
  const change = useAction('Not changed', async (value: boolean) => {
    await reporter.setEnabled(value);
    setIsEnabled(value);
  });

  return (
    <Card>
      <SwitchRow
        label="Send crash reports"
        description="They help us fix faults, and hold nothing you typed"
        value={isEnabled}
        onChange={change.run}
      />
    </Card>
  );
}
