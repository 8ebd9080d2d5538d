import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../src/components/ui/Chip';
import { ChipGroup } from '../../src/components/ui/form/ChipGroup';
import { Card } from '../../src/components/ui/layout/Card';
import { Section } from '../../src/components/ui/layout/Section';
import { Text } from '../../src/components/ui/Text';
import {
  applyDevOptions,
  type ConfigurableFakes,
  DEV_OPTION_KEYS,
  DEV_OPTION_VALUES,
  type DevOptionKey,
  loadDevOptions,
  saveDevOption,
  setSeededScenario,
} from './devOptions';

const OPTION_LABELS: Record<DevOptionKey, string> = {
  scenario: 'Scenario',
  billing: 'Store',
  notifications: 'Notification permission',
  photoAccess: 'Photo access',
  storage: 'Storage',
  textScale: 'Text scale',
};

/** The app reads these options only at launch. */
const LAUNCH_OPTION_KEYS: DevOptionKey[] = ['scenario', 'notifications', 'textScale'];
const LAUNCH_STORAGE_VALUES = ['unreadable', 'damaged', 'damagedWithoutCopy'];

function resetData(): void {
  setSeededScenario(null);
  location.assign('/');
}

export function DevPanel({ fakes }: { fakes: ConfigurableFakes }): ReactElement {
  const [options, setOptions] = useState(loadDevOptions);

  function changeOption(key: DevOptionKey, value: string): void {
    const newOptions = { ...options, [key]: value };
    saveDevOption(key, value);
    applyDevOptions(newOptions, fakes);
    setOptions(newOptions);
    if (LAUNCH_OPTION_KEYS.includes(key) || LAUNCH_STORAGE_VALUES.includes(value))
      location.assign('/');
  }

  function tapNextNotification(): void {
    const [reminder] = fakes.reminders.scheduled;
    if (reminder)
      fakes.reminders.emitTap({ deliveryId: String(Date.now()), plantId: reminder.plantId });
  }

  return (
    <Card>
      <Text variant="title">Dev panel</Text>
      {DEV_OPTION_KEYS.map((key) => (
        <ChipGroup<string>
          key={key}
          label={OPTION_LABELS[key]}
          options={DEV_OPTION_VALUES[key].map((value) => ({ value, label: value }))}
          value={options[key]}
          onChange={(value) => changeOption(key, value)}
        />
      ))}
      <Section label="Events">
        <View style={styles.actions}>
          <Chip
            label="Approve pending payment"
            onPress={() => fakes.billing.approvePendingPurchase()}
          />
          <Chip
            label="Decline pending payment"
            onPress={() => fakes.billing.declinePendingPurchase()}
          />
          <Chip label="Refund" onPress={() => fakes.billing.revokePurchase()} />
          <Chip label="Tap a notification" onPress={tapNextNotification} />
          <Chip label="Reseed" onPress={resetData} />
        </View>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
