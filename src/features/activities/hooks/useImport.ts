import { useEffect, useRef, useState } from 'react';

import { playSuccessHaptic } from '@/shared/haptics';
import { useServices } from '@/shared/services';

import { refreshActivities } from './useActivities';
import {
  type FileSelection,
  type ImportProgress,
  importTrackFiles,
} from '../services/import.service';
import type { ImportResult } from '../types';

interface ImportRun {
  /** Null while archives are being listed. */
  progress: ImportProgress | null;
  /** Null until the import has ended. */
  results: ImportResult[] | null;
  isCanceled: boolean;
  cancelImport: () => void;
}

/** Imports `selection` while the component is mounted. */
export function useImport({ directory, files }: FileSelection): ImportRun {
  const services = useServices();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [results, setResults] = useState<ImportResult[] | null>(null);
  const [isCanceled, setIsCanceled] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    void importTrackFiles(services, { directory, files }, controller.signal, setProgress).then(
      (fileResults) => {
        setResults(fileResults);
        if (fileResults.some(({ activityCount }) => activityCount > 0)) playSuccessHaptic();
        return refreshActivities(services);
      },
    );
    return () => controller.abort();
  }, [services, directory, files]);

  const cancelImport = (): void => {
    setIsCanceled(true);
    controllerRef.current?.abort();
  };
  return { progress, results, isCanceled, cancelImport };
}
