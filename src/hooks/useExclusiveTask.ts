import { useRef, useState } from 'react';

import { useToastStore } from '@/store/useToastStore';

interface ExclusiveTask<Name> {
  runningTask: Name | null;
  runTask: (name: Name, task: () => Promise<void>) => void;
}

/** Runs one task at a time, so a double tap acts once. A task that rejects shows `failureMessage`. */
export function useExclusiveTask<Name extends string>(failureMessage: string): ExclusiveTask<Name> {
  const showToast = useToastStore((state) => state.showToast);
  const [runningTask, setRunningTask] = useState<Name | null>(null);
  // State would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runTask(name: Name, task: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTask(name);
    task()
      .catch(() => showToast('error', failureMessage))
      .finally(() => {
        isRunningRef.current = false;
        setRunningTask(null);
      });
  }

  return { runningTask, runTask };
}
