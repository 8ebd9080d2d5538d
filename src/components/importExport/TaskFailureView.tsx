import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportRefusalError } from '../../utils/importExport/ImportRefusalError';

import { getRefusalText } from '../../utils/importExport/refusalText';
import { getErrorMessage } from '../../utils/localization/errorMessages';
import { EmptyState } from '../ui/feedback/EmptyState';
import { ScreenContent } from '../ui/layout/Screen';

interface TaskFailureViewProps {
  error: unknown;
  /** Used unless `error` is a refusal, which has its own title. */
  title: string;
  /** Actions. */
  children: ReactNode;
}

/** Explains a refused file or a failed task. Fills a `Screen` below its header. */
export function TaskFailureView({ error, title, children }: TaskFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const text =
    error instanceof ImportRefusalError
      ? getRefusalText(error, t)
      : { title, message: getErrorMessage(error, t) };
  return (
    <ScreenContent>
      <EmptyState icon="file-alert-outline" tone="danger" {...text}>
        {children}
      </EmptyState>
    </ScreenContent>
  );
}
