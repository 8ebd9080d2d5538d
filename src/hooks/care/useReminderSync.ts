import { useCalendars } from 'expo-localization';
import { useEffect, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reconcileReminders } from '../../utils/commands/care/reconcileReminders';
import { reportError } from '../../utils/common/reportError';
import { createTaskQueue } from '../../utils/common/taskQueue';
import { useFollowUps, useHasFollowUpError } from '../followUps/useFollowUps';
import { usePlantsQuery } from '../plants/usePlants';
import { useSettings } from '../settings/useSettings';
import { useCommandContext } from '../useCommandContext';
import { useForegroundEffect } from '../useForegroundEffect';
import { useToday } from '../useToday';
import { useReminderPermission } from './useReminderPermission';

/**
 * Reconciles the scheduled notifications at launch, on foreground, and whenever an input of the
 * schedule changes. Because it observes the data, no command has to call it.
 */
export function useReminderSync(): void {
  const context = useCommandContext();
  const { t } = useTranslation();
  const plants = usePlantsQuery().data;
  const followUps = useFollowUps().data ?? null;
  const hasFollowUpError = useHasFollowUpError();
  const settings = useSettings();
  const today = useToday();
  const [{ timeZone }] = useCalendars();
  const { permission, refreshPermission } = useReminderPermission();
  const [foregroundCount, incrementForegroundCount] = useReducer((count: number) => count + 1, 0);
  const [enqueueTask] = useState(createTaskQueue);
  const isColdStartRef = useRef(true);

  useForegroundEffect(() => {
    refreshPermission();
    incrementForegroundCount();
  });

  useEffect(() => {
    let isSuperseded = false;
    enqueueTask(async () => {
      if (isSuperseded || !plants || (!followUps && !hasFollowUpError)) return;
      await reconcileReminders(context, {
        plants,
        followUps,
        settings,
        t,
        isColdStart: isColdStartRef.current,
      });
      isColdStartRef.current = false;
    }).catch(reportError);
    return () => {
      isSuperseded = true;
    };
  }, [
    context,
    enqueueTask,
    plants,
    followUps,
    hasFollowUpError,
    settings,
    t,
    today,
    timeZone,
    permission,
    foregroundCount,
  ]);
}
