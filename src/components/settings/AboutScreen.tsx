import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { Section } from '../ui/layout/Section';
import { Rosette } from '../ui/Rosette';
import { Text } from '../ui/Text';

const PRIVACY_TOPICS = [
  { id: 'device', icon: 'cellphone-lock' },
  { id: 'photos', icon: 'map-marker-off-outline' },
  { id: 'backup', icon: 'backup-restore' },
  { id: 'purchase', icon: 'storefront-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenContent>
        <View style={styles.identity}>
          <Rosette size={112} />
          <Text variant="display">{t('about.name')}</Text>
          <Text variant="callout" color="textSecondary">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
          <Text color="textSecondary" align="center">
            {t('about.nameOrigin')}
          </Text>
        </View>
        <Section label={t('about.privacyTitle')}>
          <RowCard>
            {PRIVACY_TOPICS.map(({ id, icon }) => (
              <ListRow
                key={id}
                icon={icon}
                label={t(`about.privacy.${id}.title`)}
                description={t(`about.privacy.${id}.message`)}
              />
            ))}
          </RowCard>
        </Section>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center', gap: 4, padding: 12 } });
