import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { printLabels, type PrintLabelsInput } from '../utils/commands/printLabels';
import { useServices } from './useServices';
import { useToast } from './useToast';

type PrintRequest = Pick<PrintLabelsInput, 'plants' | 'paperSize' | 'output'>;

interface LabelPrinting {
  /** 0 to 1; `null` while idle. */
  progress: number | null;
  startPrinting: (request: PrintRequest) => void;
  cancelPrinting: () => void;
}

export function useLabelPrinting(): LabelPrinting {
  const context = useServices();
  const { t } = useTranslation();
  const { showError } = useToast();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (request: PrintRequest) => {
      controllerRef.current = new AbortController();
      setProgress(0);
      return printLabels(context, {
        ...request,
        t,
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    },
    onError: showError,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress: isPending ? progress : null,
    startPrinting: mutate,
    cancelPrinting: () => controllerRef.current?.abort(),
  };
}
