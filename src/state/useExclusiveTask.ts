import { useRef, useState } from 'react';

interface ExclusiveTask<TaskName> {
  activeTask: TaskName | null;
  /** Does nothing while another task of this hook is running. */
  runTask: (name: TaskName, task: () => void | Promise<void>) => Promise<void>;
}

/** Resolves after the next frame, so that a busy state is drawn before synchronous work starts. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function useExclusiveTask<TaskName extends string>(): ExclusiveTask<TaskName> {
  const [activeTask, setActiveTask] = useState<TaskName | null>(null);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runTask(name: TaskName, task: () => void | Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveTask(name);
    await waitForNextFrame()
      .then(task)
      .finally(() => {
        isRunningRef.current = false;
        setActiveTask(null);
      });
  }

  return { activeTask, runTask };
}
