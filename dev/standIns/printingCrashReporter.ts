import type { CrashReporter } from '@/types/services';

export function createPrintingCrashReporter(): CrashReporter {
  let isEnabled = true;
  return {
    recordError: (error) => console.info('Crash report:', error.stack),
    isEnabled: () => isEnabled,
    setEnabled: async (value) => {
      isEnabled = value;
    },
  };
}
