import { useEffect, useEffectEvent, useState } from 'react';

interface AsyncResult<Value> {
  /** The latest value, which is that of an earlier key while `isLoading` is true. */
  value: Value | undefined;
  error: Error | undefined;
  isLoading: boolean;
  retry: () => void;
}

/** Calls `load` whenever `key` changes, and ignores results that arrive for an earlier key. */
export function useAsyncResult<Value>(key: string, load: () => Promise<Value>): AsyncResult<Value> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ loadKey: string; value?: Value; error?: Error }>();
  const loadKey = `${attempt}:${key}`;
  const startLoad = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    startLoad().then(
      (value) => isCurrent && setResult({ loadKey, value }),
      (error: Error) => isCurrent && setResult({ loadKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadKey]);

  const isLoading = result?.loadKey !== loadKey;
  return {
    value: result?.value,
    error: isLoading ? undefined : result.error,
    isLoading,
    retry: () => setAttempt(attempt + 1),
  };
}
